import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ErrorState } from '@/components/ui/empty-state';
import { SkeletonRows } from '@/components/ui/skeleton-rows';
import { TabScrollView } from '@/components/ui/tab-screen';
import type { LibraryQuery } from '@/stores/library/library-queries';

export function LibraryError({ onRetry }: { onRetry(): void }): ReactElement {
  return (
    <TabScrollView>
      <ErrorState
        title="Couldn’t read your library"
        message="Nothing was deleted. Check that your phone has free space."
        onRetry={onRetry}
      />
    </TabScrollView>
  );
}

interface LibraryQueryViewProps<Data> {
  query: LibraryQuery<Data>;
  children(data: Data): ReactElement;
}

/** Renders the loading and error states of a database read, and `children` with its result. */
export function LibraryQueryView<Data>({
  query,
  children,
}: LibraryQueryViewProps<Data>): ReactElement {
  const result = useQuery(query);
  if (result.isPending) return <SkeletonRows />;
  if (result.isError) return <LibraryError onRetry={() => void result.refetch()} />;
  return children(result.data);
}
