import type { SqlExecutor } from '@/services/database/database';
import { updatePlaylistTime } from '@/services/playlists/playlist-writer';
import type { StoreContext } from '@/stores/store-context';

import { invalidatePlaylistQueries } from './playlist-queries';

export const SAVE_FAILURE_MESSAGE = 'The playlist couldn’t be saved. Try again.';

/** Runs `writeRows` in a transaction that also sets `updatedAt`, then refreshes the screens. */
export async function commitPlaylistChange<Result>(
  { database, queryClient, scheduler }: StoreContext,
  playlistId: string,
  writeRows: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  const result = await database.runTransaction(async (transaction) => {
    await updatePlaylistTime(transaction, playlistId, scheduler.getCurrentTimeMs());
    return writeRows(transaction);
  });
  invalidatePlaylistQueries(queryClient, playlistId);
  return result;
}
