// Adds and removes tracks, and keeps albums and collection totals consistent with them.
import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';

import { type AlbumTrack, assignAlbums } from '@/domain/library/albums';
import type { CollectionIdentity, CollectionReference } from '@/domain/library/collection';
import {
  getAlbumCollections,
  getTrackCollections,
  getTrackIndex,
} from '@/domain/library/track-index';
import { getIdentityKey } from '@/domain/text/normalize';
import type { Track } from '@/domain/track';
import type { SqlExecutor } from '@/services/database/database';
import { insertRows, JSON_VALUES, selectJson } from '@/services/database/json-sql';

import { insertCollections, refreshCollections } from './collection-writer';

type ChangedTrack = Pick<Track, 'folder' | 'artist' | 'album' | 'genre'>;

function selectAlbumReferences(
  transaction: SqlExecutor,
  albumKeys: string[],
): Promise<CollectionReference[]> {
  return transaction.selectRows(
    `WITH albumTracks AS (SELECT * FROM libraryTracks WHERE albumKey IN ${JSON_VALUES})
     SELECT 'album' AS kind, albumId AS id FROM albumTracks
     UNION SELECT 'artist', albumArtistId FROM albumTracks`,
    [JSON.stringify(albumKeys)],
  );
}

async function reassignAlbums(
  transaction: SqlExecutor,
  albumKeys: string[],
): Promise<CollectionIdentity[]> {
  const tracks = await transaction.selectRows<AlbumTrack & { albumKey: string }>(
    `SELECT id, albumKey, album, artist, albumArtist, isCompilation, folder, trackNumber,
       discNumber, artworkPath
     FROM libraryTracks WHERE albumKey IN ${JSON_VALUES}`,
    [JSON.stringify(albumKeys)],
  );
  const assignments = Object.values(groupBy(tracks, 'albumKey')).flatMap(assignAlbums);
  const rows = assignments.map(({ trackId, album }) => [
    trackId,
    album.id,
    getIdentityKey(album.artist),
  ]);
  await transaction.executeStatement(
    `UPDATE tracks SET albumId = value ->> 1, albumArtistId = value ->> 2
     FROM json_each(?) WHERE tracks.id = value ->> 0`,
    [JSON.stringify(rows)],
  );
  return uniq(assignments.map(({ album }) => album)).flatMap(getAlbumCollections);
}

/** Runs `writeTracks`, then updates the albums of `changedTracks` and the totals of `references`. */
async function applyTrackChange(
  transaction: SqlExecutor,
  changedTracks: readonly ChangedTrack[],
  references: readonly CollectionReference[],
  writeTracks: () => Promise<void>,
): Promise<void> {
  const albumKeys = compact([...new Set(changedTracks.map(({ album }) => album))]).map(
    getIdentityKey,
  );
  const previousReferences = await selectAlbumReferences(transaction, albumKeys);
  await writeTracks();
  const albumCollections = await reassignAlbums(transaction, albumKeys);
  await insertCollections(transaction, albumCollections);
  await refreshCollections(transaction, [
    ...references,
    ...previousReferences,
    ...albumCollections,
  ]);
}

export async function insertTracks(
  transaction: SqlExecutor,
  tracks: readonly Track[],
): Promise<void> {
  const rows = tracks.map((track) => ({ ...track, ...getTrackIndex(track) }));
  const collections = tracks.flatMap(getTrackCollections);
  await insertCollections(transaction, collections);
  await applyTrackChange(transaction, tracks, collections, () =>
    insertRows(transaction, 'tracks', rows),
  );
}

/** Run this in LibraryStorage.commitChange, which then deletes the files. */
export async function deleteTracks(
  transaction: SqlExecutor,
  trackIds: readonly string[],
): Promise<void> {
  // Ids are random, whereas rowids let each statement read the table's pages once, in order.
  const rowIds = await selectJson<number[]>(
    transaction,
    `SELECT json_group_array(rowid) AS json FROM tracks WHERE id IN ${JSON_VALUES}`,
    [JSON.stringify(trackIds)],
  );
  const deletedTracks = `tracks WHERE rowid IN ${JSON_VALUES}`;
  const parameters = [JSON.stringify(rowIds)];
  const tracks = await transaction.selectRows<ChangedTrack>(
    `SELECT DISTINCT folder, artist, album, genre FROM ${deletedTracks}`,
    parameters,
  );
  await transaction.executeStatement(
    `WITH deletedTracks AS (SELECT source, downloaded, uri, artworkPath FROM ${deletedTracks})
     INSERT OR IGNORE INTO orphanCandidates
     SELECT uri FROM deletedTracks WHERE source = 'local' OR downloaded
     UNION SELECT artworkPath FROM deletedTracks WHERE artworkPath NOT NULL`,
    parameters,
  );
  await applyTrackChange(transaction, tracks, tracks.flatMap(getTrackCollections), () =>
    transaction.executeStatement(`DELETE FROM ${deletedTracks}`, parameters),
  );
}
