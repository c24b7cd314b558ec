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

/** Apart from ListScreen, so that opening a sheet or the player does not render the list again. */
function ScreenCloser(): null {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) closeScreen();
  }, [isFocused]);
  return null;
}

/** Loads the screen of a collection or a playlist, and closes it once that has been deleted. */
export function ListScreen<Data>({ query, children }: ListScreenProps<Data>): ReactElement {
  const { data, isError, isFetching, refetch } = useQuery({
    ...query,
    placeholderData: keepPreviousData,
  });
  const paddingTop = useTitleBarHeight();
  if (data && !isError) return children(data);
  return (
    <View style={{ flex: 1, paddingTop }}>
      <TitleBar isSolid />
      {data === null && !isFetching && <ScreenCloser />}
      {isError ? <LibraryError onRetry={() => void refetch()} /> : <SkeletonRows />}
    </View>
  );
}
