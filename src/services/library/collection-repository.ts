import groupBy from 'lodash/groupBy';
import uniqBy from 'lodash/uniqBy';

import type {
  Collection,
  CollectionIdentity,
  CollectionKind,
  CollectionReference,
} from '@/domain/library/collection';
import { getSortKey } from '@/domain/text/normalize';
import type { SqlExecutor, SqlValue } from '@/services/database/database';
import { insertRows, JSON_VALUES, selectIds, selectJson } from '@/services/database/json-sql';

/** For each kind, the condition under which `track` belongs to `collection`. */
const MEMBERSHIP_CONDITIONS: Record<CollectionKind, string> = {
  all: 'TRUE',
  // "0" follows "/" in ASCII, so the range selects the subfolders through the index.
  folder: `(track.folder = collection.id
    OR (track.folder > collection.id || '/' AND track.folder < collection.id || '0'))`,
  artist: '(track.artistId = collection.id OR track.albumArtistId = collection.id)',
  album: 'track.albumId = collection.id',
  genre: 'track.genreId = collection.id',
};

const ALBUM_TRACK_ORDER = 'coalesce(discNumber, 1), trackNumber NULLS LAST, folderSortKey';

const TRACK_ORDERS: Record<CollectionKind, string> = {
  all: 'titleSortKey',
  folder: 'folderSortKey',
  artist: `albumId NULLS LAST, ${ALBUM_TRACK_ORDER}`,
  album: ALBUM_TRACK_ORDER,
  genre: `albumArtistId NULLS LAST, albumId, ${ALBUM_TRACK_ORDER}`,
};

function selectCollectionsWhere(
  executor: SqlExecutor,
  condition: string,
  parameters: SqlValue[],
): Promise<Collection[]> {
  return selectJson(
    executor,
    `SELECT json_group_array(json_object(
       'kind', kind, 'id', id, 'parentId', parentId, 'title', title, 'subtitle', subtitle,
       'trackCount', trackCount, 'durationMs', durationMs, 'year', year,
       'artworkPaths', json(artworkPaths)
     )) AS json
     FROM (SELECT * FROM collections WHERE ${condition} ORDER BY sortKey)`,
    parameters,
  );
}

export function selectCollections(
  executor: SqlExecutor,
  kind: CollectionKind,
): Promise<Collection[]> {
  return selectCollectionsWhere(executor, 'kind = ?', [kind]);
}

/** Returns a folder's subfolders, or an artist's albums. Top-level folders have an empty parentId. */
export function selectChildCollections(
  executor: SqlExecutor,
  kind: CollectionKind,
  parentId: string,
): Promise<Collection[]> {
  return selectCollectionsWhere(executor, 'kind = ? AND parentId = ?', [kind, parentId]);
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
): Promise<string[]> {
  return selectIds(
    executor,
    `SELECT track.id FROM collections AS collection, libraryTracks AS track
     WHERE collection.kind = ? AND collection.id = ? AND ${MEMBERSHIP_CONDITIONS[kind]}
     ORDER BY ${TRACK_ORDERS[kind]}`,
    [kind, id],
  );
}

/** Adds the collections that do not exist yet. Their totals are zero until they are refreshed. */
export function insertCollections(
  transaction: SqlExecutor,
  collections: CollectionIdentity[],
): Promise<void> {
  const rows = uniqBy(collections, ({ kind, id }) => `${kind}/${id}`).map((collection) => ({
    ...collection,
    sortKey: getSortKey(`${collection.title}\u0001${collection.subtitle}`),
  }));
  return insertRows(transaction, 'collections', rows, 'IGNORE');
}

/** Recomputes the totals of `references` and deletes those that have no tracks. */
export async function refreshCollections(
  transaction: SqlExecutor,
  references: CollectionReference[],
): Promise<void> {
  for (const [kind, kindReferences] of Object.entries(groupBy(references, 'kind'))) {
    const members = `libraryTracks AS track WHERE ${MEMBERSHIP_CONDITIONS[kind as CollectionKind]}`;
    const parameters = [kind, JSON.stringify(kindReferences.map(({ id }) => id))];
    await transaction.executeStatement(
      `UPDATE collections AS collection SET
         (trackCount, durationMs, addedAt, year) = (
           SELECT count(*), total(track.durationMs), max(track.addedAt), max(track.year)
           FROM ${members}),
         artworkPaths = (
           SELECT json_group_array(path)
           FROM (SELECT DISTINCT +artworkPath AS path FROM ${members} AND path NOT NULL LIMIT 4))
       WHERE kind = ? AND id IN ${JSON_VALUES}`,
      parameters,
    );
    await transaction.executeStatement(
      `DELETE FROM collections WHERE kind = ? AND id IN ${JSON_VALUES} AND trackCount = 0`,
      parameters,
    );
  }
}
