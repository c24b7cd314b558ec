import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { closeScreen } from '@/components/ui/navigation';
import { SkeletonRows } from '@/components/ui/skeleton-rows';
import type { LibraryQuery } from '@/stores/library/library-queries';

import { LibraryError } from './library-query-view';
import { TitleBar, useTitleBarHeight } from './title-bar';

interface ListScreenProps<Data> {
  /** Resolves to null if the list does not exist. */
  query: LibraryQuery<Data>;
  children(data: NonNullable<Data>): ReactElement;
}

/** Loads the screen of a collection or a playlist, and closes it once that has been deleted. */
export function ListScreen<Data>({ query, children }: ListScreenProps<Data>): ReactElement {
  const { data, isError, isFetching, refetch } = useQuery({
    ...query,
    placeholderData: keepPreviousData,
  });
  const paddingTop = useTitleBarHeight();
  const shouldClose = useIsFocused() && data === null && !isFetching;

  useEffect(() => {
    if (shouldClose) closeScreen();
  }, [shouldClose]);

  if (data && !isError) return children(data);
  return (
    <View style={{ flex: 1, paddingTop }}>
      <TitleBar isSolid />
      {isError ? <LibraryError onRetry={() => void refetch()} /> : <SkeletonRows />}
    </View>
  );
}
