import { type ReactElement, useEffect } from 'react';
import { SectionList } from 'react-native';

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
import type { ImportFailure, ImportWarning } from '@/services/import/import-result';
import type { ImportProgress } from '@/stores/import/import-store';
import { SIZES } from '@/styles/metrics';

import { ImportSummary } from './import-summary';

const TITLES: Record<ImportProgress['status'], string> = {
  idle: 'Import',
  running: 'Importing',
  done: 'Import finished',
  cancelled: 'Import cancelled',
};

function ProblemRow({ problem }: { problem: ImportFailure | ImportWarning }): ReactElement {
  const isFailure = problem.outcome === 'failed';
  return (
    <ListRow
      title={problem.file.name}
      subtitle={isFailure ? IMPORT_FAILURE_MESSAGES[problem.reason] : problem.message}
      leading={
        <IconTile
          icon={isFailure ? 'document-outline' : 'warning-outline'}
          tone={isFailure ? 'error' : 'accent'}
          size={SIZES.touchTarget}
        />
      }
    />
  );
}

function ImportReport({ progress }: { progress: ImportProgress }): ReactElement {
  const sections: { title: string; data: (ImportFailure | ImportWarning)[] }[] = [
    { title: 'Couldn’t import', data: progress.failures },
    { title: 'Warnings', data: progress.warnings },
  ];
  return (
    <SectionList
      sections={sections.filter(({ data }) => data.length > 0)}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({ section }) => <SectionHeader title={section.title} />}
      renderItem={({ item }) => <ProblemRow problem={item} />}
      ListHeaderComponent={<ImportSummary progress={progress} />}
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
        <ImportReport progress={progress} />
      )}
    </Sheet>
  );
}
