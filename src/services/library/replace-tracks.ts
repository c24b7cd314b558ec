import type { Track } from '@/domain/track';
import type { SqlExecutor } from '@/services/database/database';
import { JSON_VALUES } from '@/services/database/json-sql';

import { deleteTracks, insertTracks } from './library-writer';

const REPLACED_ID_PREFIX = 'replaced/';

/**
 * Inserts `tracks` in place of any stored tracks with their ids, and keeps the rows that refer to
 * those. Run this in LibraryStorage.commitChange.
 */
export async function replaceTracks(
  transaction: SqlExecutor,
  tracks: readonly Track[],
): Promise<void> {
  const trackIds = tracks.map(({ id }) => id);
  await transaction.executeScript('PRAGMA defer_foreign_keys = ON');
  // Under its own id, a track's deletion would cascade to its playlist and queue items.
  await transaction.executeStatement(`UPDATE tracks SET id = ? || id WHERE id IN ${JSON_VALUES}`, [
    REPLACED_ID_PREFIX,
    JSON.stringify(trackIds),
  ]);
  await deleteTracks(
    transaction,
    trackIds.map((trackId) => REPLACED_ID_PREFIX + trackId),
  );
  await insertTracks(transaction, tracks);
}
