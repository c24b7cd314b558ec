import { type QueryClient, queryOptions, type UseQueryOptions } from '@tanstack/react-query';
import DataLoader from 'dataloader';

import type { Collection, CollectionKind, CollectionReference } from '@/domain/library/collection';
import type { Track } from '@/domain/track';
import {
  selectChildCollections,
  selectCollection,
  selectCollections,
  selectCollectionTrackIds,
} from '@/services/library/collection-repository';
import { selectTracks } from '@/services/library/track-repository';
import type { StoreContext } from '@/stores/store-context';

const LIBRARY_QUERY_KEY = 'library';

export type LibraryQuery<Data> = UseQueryOptions<Data>;

/** Cached reads of the library, for useQuery or queryClient.fetchQuery. */
export interface LibraryQueries {
  getTrack(trackId: string): LibraryQuery<Track | null>;
  getTrackIds(reference: CollectionReference): LibraryQuery<string[]>;
  getCollection(reference: CollectionReference): LibraryQuery<Collection | null>;
  getCollections(kind: CollectionKind): LibraryQuery<Collection[]>;
  getChildCollections(kind: CollectionKind, parentId: string): LibraryQuery<Collection[]>;
}

/** Creates a database read that invalidateLibraryQueries refreshes. */
export function createLibraryQuery<Data>(
  key: readonly unknown[],
  queryFn: () => Promise<Data>,
): LibraryQuery<Data> {
  return queryOptions<Data>({
    queryKey: [LIBRARY_QUERY_KEY, ...key],
    queryFn,
    staleTime: Infinity,
  });
}

/** Call after a write. Refreshes the queries whose key starts with `keyPrefix`: by default, all. */
export function invalidateLibraryQueries(queryClient: QueryClient, ...keyPrefix: unknown[]): void {
  const queryKey = [LIBRARY_QUERY_KEY, ...keyPrefix];
  // A first read that is still running may predate the write, and invalidation alone would keep it.
  void queryClient.cancelQueries({ queryKey, type: 'active' });
  void queryClient.invalidateQueries({ queryKey });
}

export function invalidateTrackQuery(queryClient: QueryClient, trackId: string): void {
  invalidateLibraryQueries(queryClient, 'track', trackId);
}

export function createLibraryQueries({ database }: StoreContext): LibraryQueries {
  // Lists hold only ids. The rows that mount together read their tracks in one statement.
  const trackLoader = new DataLoader(
    (trackIds: readonly string[]) => selectTracks(database, trackIds),
    {
      cache: false,
      batchScheduleFn: (dispatchBatch) => queueMicrotask(dispatchBatch),
    },
  );
  return {
    getTrack: (trackId) => createLibraryQuery(['track', trackId], () => trackLoader.load(trackId)),
    getTrackIds: ({ kind, id }) =>
      createLibraryQuery(['trackIds', kind, id], () =>
        selectCollectionTrackIds(database, { kind, id }),
      ),
    getCollection: ({ kind, id }) =>
      createLibraryQuery(['collection', kind, id], () => selectCollection(database, { kind, id })),
    getCollections: (kind) =>
      createLibraryQuery(['collections', kind], () => selectCollections(database, kind)),
    getChildCollections: (kind, parentId) =>
      createLibraryQuery(['collections', kind, parentId], () =>
        selectChildCollections(database, kind, parentId),
      ),
  };
}
