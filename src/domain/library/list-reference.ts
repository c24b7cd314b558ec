import { COLLECTION_KINDS } from './collection';

/** `selection` is a list that only a screen holds, such as search results. */
export const LIST_KINDS = [...COLLECTION_KINDS, 'playlist', 'track', 'queue', 'selection'] as const;

export type ListKind = (typeof LIST_KINDS)[number];

/** Names an ordered list of tracks in two values, which fit in a route's params. */
export interface ListReference {
  kind: ListKind;
  /** Empty for `queue` and `selection`. */
  id: string;
}

export interface TitledListReference extends ListReference {
  title: string;
}
