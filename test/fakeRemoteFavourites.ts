import {
  type FavouriteRecord,
  getNewerRecords,
  replaceRecords,
} from '@/domain/account/favourite-records';

export function createFakeRemoteFavourites() {
  const recordsByUserId = new Map<string, FavouriteRecord[]>();
  let isReachable = true;

  function getRecords(userId: string) {
    if (!isReachable) throw new Error('isReachable is false');
    return recordsByUserId.get(userId) ?? [];
  }

  return {
    setReachable(value: boolean) {
      isReachable = value;
    },
    listRecords: async (userId: string) => getRecords(userId),
    async saveRecord(userId: string, record: FavouriteRecord) {
      const records = getRecords(userId);
      if (getNewerRecords([record], records).length === 0) throw new Error('record is stale');
      recordsByUserId.set(userId, replaceRecords(records, [record]));
    },
  };
}
