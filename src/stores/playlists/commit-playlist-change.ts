import type { SqlExecutor } from '@/services/database/database';
import { updatePlaylistTime } from '@/services/playlists/playlist-writer';
import type { StoreContext } from '@/stores/store-context';

import { invalidatePlaylistQueries } from './playlist-queries';

export const SAVE_FAILURE_MESSAGE = 'The playlist couldn’t be saved. Try again.';

type WriteRows<Result> = (transaction: SqlExecutor) => Promise<Result>;

/** Runs `writeRows` in a transaction that also sets `updatedAt`. */
export function savePlaylistChange<Result>(
  { database, scheduler }: StoreContext,
  playlistId: string,
  writeRows: WriteRows<Result>,
): Promise<Result> {
  return database.runTransaction(async (transaction) => {
    await updatePlaylistTime(transaction, playlistId, scheduler.getCurrentTimeMs());
    return writeRows(transaction);
  });
}

/** Saves the change, then refreshes the screens. */
export async function commitPlaylistChange<Result>(
  context: StoreContext,
  playlistId: string,
  writeRows: WriteRows<Result>,
): Promise<Result> {
  const result = await savePlaylistChange(context, playlistId, writeRows);
  invalidatePlaylistQueries(context.queryClient, playlistId);
  return result;
}
