import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import { getIdentityKey } from '@/domain/text/normalize';
import { getArtistLabel, type Track } from '@/domain/track';

import { IMPORTED_FOLDER } from './collection';
import { getAlbumFolder } from './discs';

export const VARIOUS_ARTISTS = 'Various Artists';

const GUEST_ARTIST_PATTERN = /\s+[([]?(feat\.?|ft\.|featuring)\s.*$/i;

export type AlbumTrack = Pick<
  Track,
  | 'id'
  | 'album'
  | 'artist'
  | 'albumArtist'
  | 'isCompilation'
  | 'folder'
  | 'trackNumber'
  | 'discNumber'
  | 'artworkPath'
>;

export interface Album {
  id: string;
  title: string;
  artist: string;
}

export interface AlbumAssignment {
  trackId: string;
  album: Album;
}

/** Returns the artist without guests: "Ines feat. Miko" is listed under "Ines". */
export function getPrimaryArtist(track: Pick<Track, 'artist'>): string {
  return getArtistLabel(track).replace(GUEST_ARTIST_PATTERN, '');
}

function getTaggedAlbumArtist(track: AlbumTrack): string {
  return track.albumArtist || (track.isCompilation ? VARIOUS_ARTISTS : '');
}

function getDistinctNames(names: string[]): string[] {
  return uniqBy(names.filter(Boolean), getIdentityKey);
}

function createAlbum(title: string, artist: string, folder = ''): Album {
  return { id: JSON.stringify([title, artist, folder].map(getIdentityKey)), title, artist };
}

/** Sharing the Imported folder says nothing about tracks, so their tags must fit one release. */
function isOneRelease(tracks: AlbumTrack[], artistCount: number): boolean {
  if (tracks.some((track) => track.trackNumber === null)) return false;
  const numberedTracks = uniqBy(tracks, (track) => `${track.discNumber}/${track.trackNumber}`);
  const artworkPaths = uniq(tracks.map((track) => track.artworkPath));
  if (numberedTracks.length < tracks.length || artworkPaths.length > 1) return false;
  return artworkPaths[0] !== null || artistCount >= 3;
}

/** Returns the album that tracks with one album title in one folder share, if they share one. */
function findSharedAlbum(tracks: AlbumTrack[], title: string, folder: string): Album | null {
  const artists = getDistinctNames(tracks.filter((track) => track.artist).map(getPrimaryArtist));
  const hasSeveralArtists = artists.length > 1;
  if (folder === IMPORTED_FOLDER && hasSeveralArtists && !isOneRelease(tracks, artists.length)) {
    return null;
  }

  const [albumArtist, otherAlbumArtist] = getDistinctNames(tracks.map(getTaggedAlbumArtist));
  if (albumArtist) return otherAlbumArtist ? null : createAlbum(title, albumArtist);
  if (hasSeveralArtists) return createAlbum(title, VARIOUS_ARTISTS, folder);
  return artists[0] ? createAlbum(title, artists[0]) : null;
}

/**
 * Assigns each track to an album. The result for one track depends on the others, so `tracks` must
 * be all the library's tracks with one album title.
 */
export function assignAlbums(tracks: AlbumTrack[]): AlbumAssignment[] {
  const title = tracks[0]?.album ?? '';
  const getOwnAlbum = memoize((artist: string) => createAlbum(title, artist));
  const tracksByFolder = groupBy(tracks, (track) => getAlbumFolder(track.folder));
  return Object.entries(tracksByFolder).flatMap(([folder, folderTracks]) => {
    const sharedAlbum = findSharedAlbum(folderTracks, title, folder);
    return folderTracks.map((track) => {
      const albumArtist = getTaggedAlbumArtist(track);
      const ownAlbum = getOwnAlbum(albumArtist || getPrimaryArtist(track));
      return { trackId: track.id, album: albumArtist ? ownAlbum : (sharedAlbum ?? ownAlbum) };
    });
  });
}
