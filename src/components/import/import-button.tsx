import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { useStoreState } from '@/hooks/use-app';
import { getProgressPercent } from '@/stores/import/import-store';

/** Starts an import, or returns to one that is running or whose report has not been closed. */
export function ImportButton(): ReactElement {
  const status = useStoreState('importStore', (state) => state.status);
  const percent = useStoreState('importStore', getProgressPercent);
  if (status === 'idle') {
    return (
      <Button variant="header" icon="add" label="Import" onPress={() => router.push('/import')} />
    );
  }
  return (
    <Button
      variant="header"
      label={status === 'running' ? `Importing ${percent}%` : 'Import report'}
      onPress={() => router.push('/import-progress')}
    />
  );
}
