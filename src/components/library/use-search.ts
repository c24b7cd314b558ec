import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { findMatchingIds } from '@/domain/library/search-index';
import { useStores } from '@/hooks/use-app';

/** Returns those of `trackIds` that match `searchText`, in their order; all until the index loads. */
export function useMatchingTrackIds(trackIds: string[], searchText: string): string[] {
  const { libraryQueries } = useStores();
  const isSearching = searchText.trim() !== '';
  const { data: index } = useQuery({
    ...libraryQueries.getSearchIndex('track'),
    enabled: isSearching,
  });
  return useMemo(() => {
    if (!isSearching || !index) return trackIds;
    const matchingIds = new Set(findMatchingIds(index, searchText));
    return trackIds.filter((trackId) => matchingIds.has(trackId));
  }, [index, isSearching, searchText, trackIds]);
}
