// Device tracks belong to no folder, artist, album or genre, so no write here affects a collection.
import difference from 'lodash/difference';

import {
  createDeviceTrack,
  type DeviceItem,
  getDeviceTrackId,
  getItemSignature,
} from '@/domain/device-library/device-item';
import type { CollectionContents } from '@/domain/library/collection';
import { getTrackIndex } from '@/domain/library/track-index';
import { NEW_TRACK_DEFAULTS, type Track } from '@/domain/track';
import type { SqlExecutor } from '@/services/database/database';
import {
  createInsertSource,
  insertRows,
  JSON_VALUES,
  selectIds,
  selectJson,
} from '@/services/database/json-sql';
import { TRACK_ORDERINGS } from '@/services/library/collection-sql';
import { addOrphanCandidates } from '@/services/library/orphan-files';
import { selectTracksWhere } from '@/services/library/track-repository';

export type DetailScope = 'tags' | 'tagsAndArtwork';

export type DeviceTrackList = Pick<CollectionContents, 'trackIds' | 'initials'>;

/** A sync or a tag read leaves these columns of an existing track as they are. */
const RETAINED_COLUMNS = [...Object.keys(NEW_TRACK_DEFAULTS), 'id', 'addedAt', 'artworkPath'];

async function upsertTracks(transaction: SqlExecutor, tracks: Track[]): Promise<void> {
  const rows = tracks.map((track) => ({ ...track, ...getTrackIndex(track) }));
  if (!rows[0]) return;
  const { sql, parameters } = createInsertSource(rows);
  const assignments = difference(Object.keys(rows[0]), RETAINED_COLUMNS).map(
    (column) => `${column} = excluded.${column}`,
  );
  await transaction.executeStatement(
    `INSERT INTO tracks ${sql} WHERE TRUE ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`,
    parameters,
  );
}

/** Returns the tracks that are on the device, by title. */
export function selectDeviceTrackList(executor: SqlExecutor): Promise<DeviceTrackList> {
  const { terms, initial } = TRACK_ORDERINGS.title;
  return selectJson(
    executor,
    `SELECT json_object(
       'trackIds', json_group_array(id), 'initials', coalesce(group_concat(initial, ''), '')
     ) AS json
     FROM (
       SELECT id, ${initial} AS initial FROM tracks
       WHERE source = 'deviceLibrary' AND availability <> 'unavailable' ORDER BY ${terms})`,
  );
}

/** Returns those of `items` that are new, have changed, or are back after they had gone. */
export async function selectChangedItems(
  executor: SqlExecutor,
  items: DeviceItem[],
): Promise<DeviceItem[]> {
  const unchangedIds = new Set(
    await selectIds(
      executor,
      `SELECT tracks.id FROM json_each(?)
       CROSS JOIN deviceTracks ON trackId = value ->> 0 AND signature = value ->> 1
       CROSS JOIN tracks ON tracks.id = trackId AND availability <> 'unavailable'`,
      [JSON.stringify(items.map((item) => [getDeviceTrackId(item), getItemSignature(item)]))],
    ),
  );
  return items.filter((item) => !unchangedIds.has(getDeviceTrackId(item)));
}

/** Stores `items` as available tracks whose details have not been read. */
export async function saveDeviceItems(
  transaction: SqlExecutor,
  items: DeviceItem[],
): Promise<void> {
  const rows = items.map((item) => ({
    trackId: getDeviceTrackId(item),
    signature: getItemSignature(item),
    hasReadTags: item.rawTags !== null,
  }));
  await transaction.executeStatement(
    `UPDATE tracks SET availability = 'available' WHERE id IN ${JSON_VALUES}`,
    [JSON.stringify(items.map(getDeviceTrackId))],
  );
  await upsertTracks(transaction, items.map(createDeviceTrack));
  await insertRows(transaction, 'deviceTracks', rows, 'REPLACE');
}

/** Marks the tracks that are not in `listedIds` as unavailable. Returns how many were not before. */
export async function markGoneTracks(executor: SqlExecutor, listedIds: string[]): Promise<number> {
  const goneIds = await selectIds(
    executor,
    `SELECT id FROM deviceTracks CROSS JOIN tracks ON id = trackId
     WHERE trackId NOT IN ${JSON_VALUES} AND availability <> 'unavailable'`,
    [JSON.stringify(listedIds)],
  );
  await executor.executeStatement(
    `UPDATE tracks SET availability = 'unavailable' WHERE id IN ${JSON_VALUES}`,
    [JSON.stringify(goneIds)],
  );
  return goneIds.length;
}

/** Returns the tracks that have gone, and that no playlist, queue or play count refers to. */
export function selectUnusedGoneTrackIds(executor: SqlExecutor): Promise<string[]> {
  return selectIds(
    executor,
    `SELECT id FROM deviceTracks CROSS JOIN tracks ON id = trackId
     WHERE availability = 'unavailable' AND NOT favourite AND playCount = 0
       AND NOT EXISTS (SELECT 1 FROM playlistItems AS item WHERE item.trackId = tracks.id)
       AND NOT EXISTS (SELECT 1 FROM queueItems AS item WHERE item.trackId = tracks.id)`,
  );
}

export function selectUntaggedTrackIds(executor: SqlExecutor): Promise<string[]> {
  return selectIds(
    executor,
    `SELECT id FROM deviceTracks CROSS JOIN tracks ON id = trackId
     WHERE NOT hasReadTags AND availability <> 'unavailable' ORDER BY titleSortKey`,
  );
}

/** Returns null if the track has gone, or if the details in `scope` have already been read. */
export async function selectUnreadTrack(
  executor: SqlExecutor,
  trackId: string,
  scope: DetailScope,
): Promise<Track | null> {
  const readColumn = scope === 'tags' ? 'hasReadTags' : 'hasReadArtwork';
  const [track] = await selectTracksWhere(
    executor,
    `id = (SELECT trackId FROM deviceTracks WHERE trackId = ? AND NOT ${readColumn})
     AND availability <> 'unavailable'`,
    [trackId],
  );
  return track ?? null;
}

/** Stores the tags and audio properties of `track`. */
export async function saveTrackTags(transaction: SqlExecutor, track: Track): Promise<void> {
  await upsertTracks(transaction, [track]);
  await transaction.executeStatement('UPDATE deviceTracks SET hasReadTags = 1 WHERE trackId = ?', [
    track.id,
  ]);
}

/** Run this in LibraryStorage.commitChange, which then deletes the image that it replaces. */
export async function saveTrackArtwork(
  transaction: SqlExecutor,
  track: Track,
  artworkPath: string | null,
): Promise<void> {
  if (track.artworkPath) await addOrphanCandidates(transaction, [track.artworkPath]);
  await transaction.executeStatement('UPDATE tracks SET artworkPath = ? WHERE id = ?', [
    artworkPath,
    track.id,
  ]);
  await transaction.executeStatement(
    'UPDATE deviceTracks SET hasReadArtwork = 1 WHERE trackId = ?',
    [track.id],
  );
}
