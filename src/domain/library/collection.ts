export const COLLECTION_KINDS = ['all', 'folder', 'artist', 'album', 'genre'] as const;

export type CollectionKind = (typeof COLLECTION_KINDS)[number];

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
