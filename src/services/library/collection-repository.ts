import type { Collection, CollectionReference, SegmentKind } from '@/domain/library/collection';
import {
  type CollectionOrder,
  DEFAULT_TRACK_ORDERS,
  type TrackOrder,
} from '@/domain/library/sort-orders';
import type { SqlExecutor, SqlValue } from '@/services/database/database';
import { selectIds, selectJson } from '@/services/database/json-sql';

import { COLLECTION_ORDERINGS, MEMBERSHIP_CONDITIONS, TRACK_ORDERINGS } from './collection-sql';

function selectCollectionsWhere(
  executor: SqlExecutor,
  condition: string,
  parameters: SqlValue[],
  order: CollectionOrder = 'name',
): Promise<Collection[]> {
  const { terms, initial } = COLLECTION_ORDERINGS[order];
  return selectJson(
    executor,
    `SELECT json_group_array(json_object(
       'kind', kind, 'id', id, 'parentId', parentId, 'title', title, 'subtitle', subtitle,
       'trackCount', trackCount, 'durationMs', durationMs, 'year', year,
       'artworkPaths', json(artworkPaths), 'initial', initial
     )) AS json
     FROM (
       SELECT *, ${initial} AS initial FROM collections AS collection
       WHERE ${condition} ORDER BY ${terms})`,
    parameters,
  );
}

/** Top-level folders have an empty `parentId`. */
export function selectSubfolders(
  executor: SqlExecutor,
  parentId: string,
  order?: CollectionOrder,
): Promise<Collection[]> {
  return selectCollectionsWhere(executor, `kind = 'folder' AND parentId = ?`, [parentId], order);
}

/** Returns the rows of a Library segment: the top-level folders, or all of another kind. */
export function selectCollections(
  executor: SqlExecutor,
  kind: SegmentKind,
  order?: CollectionOrder,
): Promise<Collection[]> {
  if (kind === 'folder') return selectSubfolders(executor, '', order);
  return selectCollectionsWhere(executor, 'kind = ?', [kind], order);
}

/** Returns the artist's own albums and those that the artist appears on, newest first. */
export function selectArtistAlbums(executor: SqlExecutor, artistId: string): Promise<Collection[]> {
  return selectCollectionsWhere(
    executor,
    `kind = 'album'
     AND id IN (SELECT albumId FROM libraryTracks WHERE artistId = ?1 OR albumArtistId = ?1)`,
    [artistId],
    'year',
  );
}

/** Returns a track's album and artist. Device and cloud tracks have neither. */
export function selectTrackCollections(
  executor: SqlExecutor,
  trackId: string,
): Promise<Collection[]> {
  return selectCollectionsWhere(
    executor,
    `(kind = 'album' AND id = (SELECT albumId FROM libraryTracks WHERE id = ?1))
     OR (kind = 'artist' AND id = (SELECT artistId FROM libraryTracks WHERE id = ?1))`,
    [trackId],
  );
}

export async function selectCollection(
  executor: SqlExecutor,
  { kind, id }: CollectionReference,
): Promise<Collection | null> {
  const [collection] = await selectCollectionsWhere(executor, 'kind = ? AND id = ?', [kind, id]);
  return collection ?? null;
}

/** Returns the collection's tracks in list order. A folder includes its subfolders. */
export function selectCollectionTrackIds(
  executor: SqlExecutor,
  { kind, id }: CollectionReference,
  order: TrackOrder = DEFAULT_TRACK_ORDERS[kind],
): Promise<string[]> {
  return selectIds(
    executor,
    `SELECT track.id FROM collections AS collection, libraryTracks AS track
     WHERE collection.kind = ? AND collection.id = ? AND ${MEMBERSHIP_CONDITIONS[kind]}
     ORDER BY ${TRACK_ORDERINGS[order].terms}`,
    [kind, id],
  );
}
