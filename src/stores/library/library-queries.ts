import { type QueryClient, queryOptions, type UseQueryOptions } from '@tanstack/react-query';
import DataLoader from 'dataloader';

import type {
  Collection,
  CollectionContents,
  CollectionReference,
  SegmentKind,
} from '@/domain/library/collection';
import type { SearchIndex } from '@/domain/library/search-index';
import type { CollectionOrder } from '@/domain/library/sort-orders';
import type { Track } from '@/domain/track';
import {
  type ContentOrders,
  selectCollectionContents,
} from '@/services/library/collection-contents';
import {
  selectCollection,
  selectCollections,
  selectTrackCollections,
} from '@/services/library/collection-repository';
import { type SearchScope, selectSearchIndex } from '@/services/library/search-repository';
import { selectTracks } from '@/services/library/track-repository';
import type { StoreContext } from '@/stores/store-context';

const LIBRARY_QUERY_KEY = 'library';

/** On each side of an index. More rows than a screen shows. */
export const PREFETCHED_TRACK_COUNT = 24;

export type LibraryQuery<Data> = UseQueryOptions<Data>;

export interface TrackQueries {
  getTrack(trackId: string): LibraryQuery<Track | null>;
  /** Caches the tracks near `index`, so that their rows mount without a skeleton. Never rejects. */
  prefetchTracks(trackIds: readonly string[], index?: number): Promise<void>;
}

/** Cached reads of the library, for useQuery or queryClient.fetchQuery. */
export interface LibraryQueries extends TrackQueries {
  getCollection(reference: CollectionReference): LibraryQuery<Collection | null>;
  getCollections(kind: SegmentKind, order: CollectionOrder): LibraryQuery<Collection[]>;
  getCollectionContents(
    reference: CollectionReference,
    orders: ContentOrders,
  ): LibraryQuery<CollectionContents | null>;
  getTrackCollections(trackId: string): LibraryQuery<Collection[]>;
  getSearchIndex(scope: SearchScope): LibraryQuery<SearchIndex>;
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

/** Edits the cached result of `query`, unless it is missing or has to be read again anyway. */
export function updateQueryData<Data>(
  queryClient: QueryClient,
  { queryKey }: LibraryQuery<Data>,
  applyEdit: (data: NonNullable<Data>) => Data,
): void {
  const state = queryClient.getQueryState<Data>(queryKey);
  if (state?.data && !state.isInvalidated)
    queryClient.setQueryData(queryKey, applyEdit(state.data));
}

export function createTrackQueries({ database, queryClient }: StoreContext): TrackQueries {
  // Lists hold only ids. The rows that mount together read their tracks in one statement.
  const trackLoader = new DataLoader(
    (trackIds: readonly string[]) => selectTracks(database, trackIds),
    {
      cache: false,
      batchScheduleFn: (dispatchBatch) => queueMicrotask(dispatchBatch),
    },
  );

  function getTrack(trackId: string): LibraryQuery<Track | null> {
    return createLibraryQuery(['track', trackId], () => trackLoader.load(trackId));
  }

  return {
    getTrack,
    async prefetchTracks(trackIds, index = 0) {
      const startIndex = Math.max(0, index - PREFETCHED_TRACK_COUNT);
      const nearbyIds = trackIds.slice(startIndex, index + PREFETCHED_TRACK_COUNT);
      await Promise.all(nearbyIds.map((trackId) => queryClient.prefetchQuery(getTrack(trackId))));
    },
  };
}

export function createLibraryQueries(context: StoreContext): LibraryQueries {
  const { database } = context;
  const trackQueries = createTrackQueries(context);
  return {
    ...trackQueries,
    getCollection: ({ kind, id }) =>
      createLibraryQuery(['collection', kind, id], () => selectCollection(database, { kind, id })),
    getCollections: (kind, order) =>
      createLibraryQuery(['collections', kind, order], () =>
        selectCollections(database, kind, order),
      ),
    getCollectionContents: ({ kind, id }, orders) =>
      createLibraryQuery(['collectionContents', kind, id, orders], async () => {
        const contents = await selectCollectionContents(database, { kind, id }, orders);
        await trackQueries.prefetchTracks(contents?.trackIds ?? []);
        return contents;
      }),
    getTrackCollections: (trackId) =>
      createLibraryQuery(['trackCollections', trackId], () =>
        selectTrackCollections(database, trackId),
      ),
    getSearchIndex: (scope) =>
      createLibraryQuery(['searchIndex', scope], () => selectSearchIndex(database, scope)),
  };
}
