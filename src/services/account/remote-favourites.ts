import type { FavouriteRecord } from '@/domain/account/favourite-records';

/** The server's copy of an account's favourite stations. */
export interface RemoteFavourites {
  listRecords(userId: string): Promise<FavouriteRecord[]>;
  /** Rejects if the server has a newer record of that station. */
  saveRecord(userId: string, record: FavouriteRecord): Promise<void>;
}
