export const COLLECTION_KINDS = ['all', 'folder', 'artist', 'album', 'genre'] as const;

export type CollectionKind = (typeof COLLECTION_KINDS)[number];

/** The kinds that have a Library segment. */
export type SegmentKind = Exclude<CollectionKind, 'all'>;

export interface CollectionReference {
  kind: CollectionKind;
  id: string;
}

export interface CollectionIdentity extends CollectionReference {
  /** The parent folder's id, or an album's artist id. Otherwise empty. */
  parentId: string;
  title: string;
  /** An album's artist. Otherwise empty. */
  subtitle: string;
}

export interface Collection extends CollectionIdentity {
  trackCount: number;
  durationMs: number;
  year: number | null;
  /** Up to four distinct covers. */
  artworkPaths: string[];
  /** The collection's letter in the A-Z index. Empty unless its list is in alphabetical order. */
  initial: string;
}

export interface DiscStart {
  discNumber: number;
  /** The index of the disc's first track in the album. */
  trackIndex: number;
}

/** What a collection's screen shows. */
export interface CollectionContents {
  collection: Collection;
  /** A folder's subfolders, or an artist's albums. */
  children: Collection[];
  /** For a folder, only the tracks directly in it. */
  trackIds: string[];
  /** One letter of the A-Z index for each track. Empty unless the order is alphabetical. */
  initials: string;
  /** Empty except for an album. */
  formats: string[];
  /** Empty except for an album. */
  discStarts: DiscStart[];
}

export const ALL_SONGS: CollectionIdentity = {
  kind: 'all',
  id: 'all',
  parentId: '',
  title: 'All songs',
  subtitle: '',
};

/** The folder of files that were picked one by one, and so have no directory in common. */
export const IMPORTED_FOLDER = 'Imported';

export function getInitials(collections: Collection[]): string {
  return collections.map(({ initial }) => initial).join('');
}

export function isCollectionKind(kind: string): kind is CollectionKind {
  return COLLECTION_KINDS.some((collectionKind) => collectionKind === kind);
}
