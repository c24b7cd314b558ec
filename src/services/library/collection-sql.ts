// SQL fragments over the aliases `collection` and `track`.
import type { CollectionKind } from '@/domain/library/collection';
import type { CollectionOrder, TrackOrder } from '@/domain/library/sort-orders';

/** For each kind, the condition under which `track` belongs to `collection`. */
export const MEMBERSHIP_CONDITIONS: Record<CollectionKind, string> = {
  all: 'TRUE',
  // "0" follows "/" in ASCII, so one range of the index holds the folder and its subfolders.
  folder: `track.folder >= collection.id AND track.folder < collection.id || '0'
    AND (track.folder > collection.id || '/' OR track.folder = collection.id)`,
  artist: '(track.artistId = collection.id OR track.albumArtistId = collection.id)',
  album: 'track.albumId = collection.id',
  genre: 'track.genreId = collection.id',
};

interface Ordering {
  /** The terms of ORDER BY. */
  terms: string;
  /** The expression for a row's letter in the A-Z index. */
  initial: string;
}

function createAlphabeticalOrdering(sortKey: string, ...otherTerms: string[]): Ordering {
  return {
    terms: [sortKey, ...otherTerms].join(),
    initial: `iif(${sortKey} GLOB '[a-z]*', upper(substr(${sortKey}, 1, 1)), '#')`,
  };
}

function createOrdering(...terms: string[]): Ordering {
  return { terms: terms.join(), initial: `''` };
}

const ALBUM_ARTIST_SORT_KEY = `(SELECT artist.sortKey FROM collections AS artist
  WHERE artist.kind = 'artist' AND artist.id = collection.parentId)`;

export const COLLECTION_ORDERINGS: Record<CollectionOrder, Ordering> = {
  name: createAlphabeticalOrdering('sortKey'),
  artist: createAlphabeticalOrdering(ALBUM_ARTIST_SORT_KEY, 'year', 'sortKey'),
  year: createOrdering('year DESC', 'sortKey'),
  recentlyAdded: createOrdering('addedAt DESC', 'sortKey'),
  trackCount: createOrdering('trackCount DESC', 'sortKey'),
};

const ALBUM_TERMS = `albumKey = '', albumSortKey, albumId,
  coalesce(discNumber, 1), trackNumber NULLS LAST, folderSortKey`;

// An album's files are added one after another. Their own times would list the album backwards.
const ALBUM_ADDED_AT = 'max(track.addedAt) OVER (PARTITION BY coalesce(albumId, track.id))';

export const TRACK_ORDERINGS: Record<TrackOrder, Ordering> = {
  title: createAlphabeticalOrdering('titleSortKey'),
  artist: createAlphabeticalOrdering('artistSortKey', ALBUM_TERMS),
  album: createOrdering(ALBUM_TERMS),
  folder: createOrdering('folderSortKey'),
  year: createOrdering('track.year DESC', ALBUM_TERMS),
  recentlyAdded: createOrdering(`${ALBUM_ADDED_AT} DESC`, ALBUM_TERMS),
};
