import type { QueryClient } from '@tanstack/react-query';

import { findMatchingIds } from '@/domain/library/search-index';
import { SEARCH_SCOPES, type SearchScope } from '@/services/library/search-repository';

import { createLibraryQuery, type LibraryQueries, type LibraryQuery } from './library-queries';

/** The matching artists, and albums, that are listed before "Show all". */
export const COLLAPSED_MATCH_COUNT = 3;

export interface SearchMatches {
  searchText: string;
  trackIds: string[];
  artistIds: string[];
  albumIds: string[];
}

/** Lets the first keystroke find the indexes in the cache. */
export function prefetchSearchIndexes(queryClient: QueryClient, queries: LibraryQueries): void {
  for (const scope of SEARCH_SCOPES) void queryClient.prefetchQuery(queries.getSearchIndex(scope));
}

/** Resolves once the first rows are cached too, so that a keystroke shows no skeletons. */
export function getSearchResultsQuery(
  queryClient: QueryClient,
  queries: LibraryQueries,
  searchText: string,
): LibraryQuery<SearchMatches> {
  async function findIds(scope: SearchScope): Promise<string[]> {
    return findMatchingIds(await queryClient.fetchQuery(queries.getSearchIndex(scope)), searchText);
  }

  async function findCollectionIds(kind: 'artist' | 'album'): Promise<string[]> {
    const ids = await findIds(kind);
    for (const id of ids.slice(0, COLLAPSED_MATCH_COUNT)) {
      await queryClient.prefetchQuery(queries.getCollection({ kind, id }));
    }
    return ids;
  }

  const query = createLibraryQuery(['search', searchText], async () => {
    const trackIds = await findIds('track');
    await queries.prefetchTracks(trackIds);
    const artistIds = await findCollectionIds('artist');
    const albumIds = await findCollectionIds('album');
    return { searchText, trackIds, artistIds, albumIds };
  });
  return { ...query, gcTime: 0 };
}
