import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Sheet, SheetScrollView } from '@/components/ui/sheet';
import type { LibraryQuery } from '@/stores/library/library-queries';

interface SheetLoaderProps<Data> {
  /** Resolves to null if the subject does not exist. */
  query: LibraryQuery<Data | null>;
  children(data: Data): ReactElement;
}

/** Reads the track, collection or playlist that a sheet is about, and then renders that sheet. */
export function SheetLoader<Data>({
  query,
  children,
}: SheetLoaderProps<Data>): ReactElement | null {
  const { data, isPending, isError, isFetching, isFetchedAfterMount, refetch } = useQuery(query);
  // A sheet takes its initial values once, so it must not start from stale data.
  if (isPending || (isFetching && !isFetchedAfterMount)) return null;
  if (data) return children(data);
  return (
    <Sheet
      title={isError ? 'Couldn’t read your library' : 'Nothing here'}
      footer={isError && <Button icon="refresh" label="Retry" onPress={() => void refetch()} />}
    >
      <SheetScrollView>
        <AppText variant="callout" color="secondaryText">
          {isError ? 'Check that your phone has free space.' : 'This is no longer in your library.'}
        </AppText>
      </SheetScrollView>
    </Sheet>
  );
}
