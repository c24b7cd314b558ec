import type { ReactElement } from 'react';

import { SourceSheet } from '@/components/source/source-sheet';
import { IconTile } from '@/components/ui/icon-tile';
import { TONE_NAME } from '@/domain/alarm/alarm-labels';
import { useStoreState } from '@/hooks/use-app';

const TONE_SUMMARY = {
  name: TONE_NAME,
  details: 'A gentle chime that needs no connection',
  cover: <IconTile icon="notifications" />,
};

export function AlarmSourceSheet(): ReactElement {
  const { sourceRef, updateSound } = useStoreState('alarmStore', (state) => state);
  return (
    <SourceSheet
      title="Wake to"
      defaultSummary={TONE_SUMMARY}
      selectedRef={sourceRef}
      onSelect={(selectedRef) => updateSound({ sourceRef: selectedRef })}
    />
  );
}
