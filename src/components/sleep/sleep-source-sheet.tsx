import type { ReactElement } from 'react';

import { SourceSheet } from '@/components/source/source-sheet';
import { IconTile } from '@/components/ui/icon-tile';
import { useStoreState } from '@/hooks/use-app';

const QUEUE_SUMMARY = {
  name: 'Current queue',
  details: 'Whatever is playing',
  cover: <IconTile icon="list" />,
};

export function SleepSourceSheet(): ReactElement {
  const { sourceRef, selectSource } = useStoreState('sleepStore', (state) => state);
  return (
    <SourceSheet
      title="Fall asleep to"
      defaultSummary={QUEUE_SUMMARY}
      selectedRef={sourceRef}
      onSelect={(selectedRef) => void selectSource(selectedRef)}
    />
  );
}
