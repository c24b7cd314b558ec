import type { Media, MediaReference } from '@/domain/media';
import { getListChanges } from '@/domain/ordered-list';
import { getCurrentItem, type Queue, type QueueItem, type RepeatMode } from '@/domain/queue/queue';
import type { Station } from '@/domain/station';
import type { SqlExecutor } from '@/services/database/database';
import {
  createInsertSource,
  insertRows,
  JSON_VALUES,
  selectColumns,
} from '@/services/database/json-sql';
import { selectTrack } from '@/services/library/track-repository';

/** What returns after a restart. */
export interface PlayerSnapshot extends Queue {
  repeat: RepeatMode;
  positionMs: number;
}

interface PlayerStateRow {
  currentItemId: number | null;
  nextItemId: number;
  positionMs: number;
  repeat: RepeatMode;
  shuffle: number;
  shuffleSeed: number;
}

async function selectQueueItems(executor: SqlExecutor): Promise<QueueItem[]> {
  const columns = await selectColumns<QueueItem>(
    executor,
    ['id', 'position', 'originalOrder', 'origin', 'trackId', 'stationId'],
    'SELECT * FROM queueItems ORDER BY position',
  );
  return columns.id.map((id, index) => ({
    id,
    position: columns.position[index],
    originalOrder: columns.originalOrder[index],
    origin: columns.origin[index],
    trackId: columns.trackId[index],
    stationId: columns.stationId[index],
  })) as QueueItem[];
}

export async function selectPlayerSnapshot(transaction: SqlExecutor): Promise<PlayerSnapshot> {
  const [row] = await transaction.selectRows<PlayerStateRow>(
    'SELECT currentItemId, nextItemId, positionMs, repeat, shuffle, shuffleSeed FROM playerState',
  );
  if (!row) throw new Error('Table playerState has no row');
  const items = await selectQueueItems(transaction);
  const { currentItemId, ...state } = row;
  const currentIndex = items.findIndex((item) => item.id === currentItemId);
  return {
    ...state,
    items,
    currentIndex: Math.max(0, currentIndex),
    positionMs: currentIndex === -1 ? 0 : state.positionMs,
    shuffle: Boolean(state.shuffle),
  };
}

/** Writes only the items that differ from `savedItems`, which must be what the table holds. */
export async function updatePlayerSnapshot(
  transaction: SqlExecutor,
  savedItems: readonly QueueItem[],
  snapshot: PlayerSnapshot,
): Promise<void> {
  const { removedItems, addedItems } = getListChanges(savedItems, snapshot.items);
  if (removedItems.length === savedItems.length) {
    await transaction.executeStatement('DELETE FROM queueItems');
  } else if (removedItems.length > 0) {
    await transaction.executeStatement(`DELETE FROM queueItems WHERE id IN ${JSON_VALUES}`, [
      JSON.stringify(removedItems.map(({ id }) => id)),
    ]);
  }
  if (addedItems.length > 0) {
    const { sql, parameters } = createInsertSource(addedItems);
    // An item whose track has just been deleted must not fail the save of the others.
    await transaction.executeStatement(
      `INSERT INTO queueItems ${sql} WHERE trackId IS NULL OR trackId IN (SELECT id FROM tracks)`,
      parameters,
    );
  }
  await transaction.executeStatement(
    `UPDATE playerState SET
       currentItemId = ?, nextItemId = ?, positionMs = ?, repeat = ?, shuffle = ?, shuffleSeed = ?`,
    [
      getCurrentItem(snapshot)?.id ?? null,
      snapshot.nextItemId,
      snapshot.positionMs,
      snapshot.repeat,
      Number(snapshot.shuffle),
      snapshot.shuffleSeed,
    ],
  );
}

/** A station must be saved before a queue item refers to it. */
export function saveQueuedStations(
  executor: SqlExecutor,
  stations: readonly Station[],
): Promise<void> {
  const rows = stations.map((station) => ({
    stationId: station.stationId,
    json: JSON.stringify(station),
  }));
  return insertRows(executor, 'queuedStations', rows, 'REPLACE');
}

export function deleteUnqueuedStations(executor: SqlExecutor): Promise<void> {
  return executor.executeStatement(
    `DELETE FROM queuedStations
     WHERE stationId NOT IN (SELECT stationId FROM queueItems WHERE stationId NOT NULL)`,
  );
}

export async function selectMedia(
  executor: SqlExecutor,
  reference: MediaReference,
): Promise<Media | null> {
  if (reference.trackId !== null) {
    const track = await selectTrack(executor, reference.trackId);
    return track && { kind: 'track', track };
  }
  const [row] = await executor.selectRows<{ json: string }>(
    'SELECT json FROM queuedStations WHERE stationId = ?',
    [reference.stationId],
  );
  return row ? { kind: 'station', station: JSON.parse(row.json) as Station } : null;
}

/** A track counts each time that it occurs in `trackIds`. */
export async function selectTotalDurationMs(
  executor: SqlExecutor,
  trackIds: readonly string[],
): Promise<number> {
  const [row] = await executor.selectRows<{ durationMs: number }>(
    `SELECT total(durationMs) AS durationMs
     FROM json_each(?) CROSS JOIN tracks INDEXED BY trackDurations ON tracks.id = value`,
    [JSON.stringify(trackIds)],
  );
  return row?.durationMs ?? 0;
}
