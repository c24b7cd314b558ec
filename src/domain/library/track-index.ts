import { getIdentityKey, getSortKey } from '@/domain/text/normalize';
import type { Track } from '@/domain/track';

import { type Album, getPrimaryArtist } from './albums';
import { ALL_SONGS, type CollectionIdentity, IMPORTED_FOLDER } from './collection';
import { foldSearchText } from './search-index';

// Both sort before every character of a name, so that a shorter name sorts first. Their own order
// puts a folder's subfolders before its files.
const PATH_SEPARATOR = '\u0001';
const FIELD_SEPARATOR = '\u0002';

/** Values derived from a track's tags, stored beside it for SQL to group, sort and search by. */
export interface TrackIndex {
  artistId: string;
  genreId: string;
  albumKey: string;
  titleSortKey: string;
  artistSortKey: string;
  albumSortKey: string;
  folderSortKey: string;
  /** The album and its artist. */
  albumSearchText: string;
  /** The title, and the artist unless `albumSearchText` has it. */
  ownSearchText: string;
}

/** Numbered files keep the order that the user gave them; others follow their albums. */
function getFolderSortKey(track: Track): string {
  const isNumberedFile = track.folder !== IMPORTED_FOLDER && /^\d/.test(track.fileName);
  const albumFields = [track.album, `${track.discNumber ?? 1}`, `${track.trackNumber ?? 0}`];
  const path = track.folder.replaceAll('/', PATH_SEPARATOR);
  const fields = [path, ...(isNumberedFile ? [] : albumFields), track.fileName];
  if (track.segmentStartSample !== null) fields.push(`${track.segmentStartSample}`);
  return getSortKey(fields.join(FIELD_SEPARATOR));
}

export function getTrackIndex(track: Track): TrackIndex {
  const artistId = getIdentityKey(getPrimaryArtist(track));
  const albumKey = getIdentityKey(track.album);
  const albumArtist = track.albumArtist || track.artist;
  const ownText = track.artist === albumArtist ? track.title : `${track.title} ${track.artist}`;
  return {
    artistId,
    genreId: getIdentityKey(track.genre),
    albumKey,
    titleSortKey: getSortKey(track.title),
    artistSortKey: getSortKey(artistId),
    albumSortKey: getSortKey(albumKey),
    folderSortKey: getFolderSortKey(track),
    albumSearchText: foldSearchText(`${albumArtist} ${track.album}`),
    ownSearchText: foldSearchText(ownText),
  };
}

function createNamedCollection(kind: 'artist' | 'genre', title: string): CollectionIdentity {
  return { kind, id: getIdentityKey(title), parentId: '', title, subtitle: '' };
}

/** Returns `folder` and each of its ancestors. */
function getFolderCollections(folder: string): CollectionIdentity[] {
  const segments = folder.split('/').filter(Boolean);
  return segments.map((title, index) => ({
    kind: 'folder',
    id: segments.slice(0, index + 1).join('/'),
    parentId: segments.slice(0, index).join('/'),
    title,
    subtitle: '',
  }));
}

/** Returns the collections that a track belongs to regardless of other tracks. */
export function getTrackCollections(
  track: Pick<Track, 'folder' | 'artist' | 'genre'>,
): CollectionIdentity[] {
  return [
    ALL_SONGS,
    ...getFolderCollections(track.folder),
    createNamedCollection('artist', getPrimaryArtist(track)),
    ...(track.genre ? [createNamedCollection('genre', track.genre)] : []),
  ];
}

/** Returns the collections of an album and of its artist. */
export function getAlbumCollections(album: Album): CollectionIdentity[] {
  const artist = createNamedCollection('artist', album.artist);
  return [
    {
      kind: 'album',
      id: album.id,
      parentId: artist.id,
      title: album.title,
      subtitle: album.artist,
    },
    artist,
  ];
}
