import type {
  Collection,
  CollectionContents,
  CollectionReference,
  DiscStart,
} from '@/domain/library/collection';
import type { CollectionOrder, TrackOrder } from '@/domain/library/sort-orders';
import type { SqlExecutor } from '@/services/database/database';
import { selectIds, selectJson } from '@/services/database/json-sql';

import { selectArtistAlbums, selectCollection, selectSubfolders } from './collection-repository';
import { MEMBERSHIP_CONDITIONS, TRACK_ORDERINGS } from './collection-sql';

export interface ContentOrders {
  trackOrder: TrackOrder;
  subfolderOrder: CollectionOrder;
}

function selectListedTracks(
  executor: SqlExecutor,
  { kind, id }: CollectionReference,
  order: TrackOrder,
): Promise<Pick<CollectionContents, 'trackIds' | 'initials'>> {
  const { terms, initial } = TRACK_ORDERINGS[order];
  const condition =
    kind === 'folder' ? 'track.folder = collection.id' : MEMBERSHIP_CONDITIONS[kind];
  return selectJson(
    executor,
    `SELECT json_object(
       'trackIds', json_group_array(id), 'initials', coalesce(group_concat(initial, ''), '')
     ) AS json
     FROM (
       SELECT track.id, ${initial} AS initial FROM collections AS collection, libraryTracks AS track
       WHERE collection.kind = ? AND collection.id = ? AND ${condition} ORDER BY ${terms})`,
    [kind, id],
  );
}

async function selectChildren(
  executor: SqlExecutor,
  { kind, id }: CollectionReference,
  subfolderOrder: CollectionOrder,
): Promise<Collection[]> {
  if (kind === 'folder') return selectSubfolders(executor, id, subfolderOrder);
  return kind === 'artist' ? selectArtistAlbums(executor, id) : [];
}

function selectAlbumFormats(executor: SqlExecutor, albumId: string): Promise<string[]> {
  return selectIds(
    executor,
    'SELECT DISTINCT format AS id FROM libraryTracks WHERE albumId = ? ORDER BY format',
    [albumId],
  );
}

function selectDiscStarts(executor: SqlExecutor, albumId: string): Promise<DiscStart[]> {
  return executor.selectRows(
    `SELECT discNumber, sum(count(*)) OVER (ORDER BY discNumber) - count(*) AS trackIndex
     FROM (SELECT coalesce(discNumber, 1) AS discNumber FROM libraryTracks WHERE albumId = ?)
     GROUP BY discNumber`,
    [albumId],
  );
}

/** Returns null if the collection does not exist. */
export async function selectCollectionContents(
  executor: SqlExecutor,
  reference: CollectionReference,
  { trackOrder, subfolderOrder }: ContentOrders,
): Promise<CollectionContents | null> {
  const collection = await selectCollection(executor, reference);
  if (!collection) return null;
  const isAlbum = collection.kind === 'album';
  return {
    collection,
    children: await selectChildren(executor, collection, subfolderOrder),
    ...(await selectListedTracks(executor, collection, trackOrder)),
    formats: isAlbum ? await selectAlbumFormats(executor, collection.id) : [],
    discStarts: isAlbum ? await selectDiscStarts(executor, collection.id) : [],
  };
}
