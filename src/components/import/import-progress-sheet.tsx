import { type ReactElement, useEffect } from 'react';
import { FlatList } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { closeScreen } from '@/components/ui/navigation';
import { SectionHeader } from '@/components/ui/section-header';
import { Sheet } from '@/components/ui/sheet';
import { IMPORT_FAILURE_MESSAGES } from '@/domain/import/import-error';
import { SUPPORTED_FORMAT_LABELS } from '@/domain/text/format';
import { useStoreState } from '@/hooks/use-app';
import type { ImportFailure, ImportProgress } from '@/stores/import/import-store';
import { SIZES } from '@/styles/metrics';

import { ImportSummary } from './import-summary';

const TITLES: Record<ImportProgress['status'], string> = {
  idle: 'Import',
  running: 'Importing',
  done: 'Import finished',
  cancelled: 'Import cancelled',
};

function FailureRow({ failure }: { failure: ImportFailure }): ReactElement {
  return (
    <ListRow
      title={failure.file.name}
      subtitle={IMPORT_FAILURE_MESSAGES[failure.reason]}
      leading={<IconTile icon="document-outline" tone="error" size={SIZES.touchTarget} />}
    />
  );
}

export function ImportProgressSheet(): ReactElement {
  const { cancelImport, clearReport, ...progress } = useStoreState('importStore', (state) => state);
  const isRunning = progress.status === 'running';

  useEffect(() => clearReport, [clearReport]);

  return (
    <Sheet
      title={TITLES[progress.status]}
      closeLabel={isRunning ? 'Hide' : null}
      footer={
        isRunning ? (
          <Button variant="secondary" label="Cancel import" onPress={cancelImport} />
        ) : (
          <Button label="Done" onPress={closeScreen} />
        )
      }
    >
      {progress.totalCount === 0 ? (
        <EmptyState
          graphic="folder-open-outline"
          title="No music found"
          message={`Duskdial plays ${SUPPORTED_FORMAT_LABELS.join(', ')} files.`}
        />
      ) : (
        <FlatList
          data={progress.failures}
          renderItem={({ item }) => <FailureRow failure={item} />}
          ListHeaderComponent={
            <>
              <ImportSummary progress={progress} />
              {progress.failures.length > 0 && <SectionHeader title="Couldn’t import" />}
            </>
          }
        />
      )}
    </Sheet>
  );
}
