import type { ReactElement } from 'react';

import type { ChoiceOption } from '@/components/ui/chip-group';
import { SegmentedRow } from '@/components/ui/segmented-row';
import type { ReplayGainMode } from '@/domain/playback/replay-gain';
import { useStoreState } from '@/hooks/use-app';

const MODE_OPTIONS: ChoiceOption<ReplayGainMode>[] = [
  { value: 'off', label: 'Off' },
  { value: 'track', label: 'Track' },
  { value: 'album', label: 'Album' },
];

const MODE_DESCRIPTIONS: Record<ReplayGainMode, string> = {
  off: 'Songs play at their own loudness',
  track: 'Tagged songs play equally loud',
  album: 'Tagged albums play equally loud',
};

export function ReplayGainRow(): ReactElement {
  const { replayGainMode, updateSettings } = useStoreState('settingsStore', (state) => state);
  return (
    <SegmentedRow
      icon="volume-medium-outline"
      label="ReplayGain"
      subtitle={MODE_DESCRIPTIONS[replayGainMode]}
      options={MODE_OPTIONS}
      selectedValue={replayGainMode}
      onSelect={(mode) => updateSettings({ replayGainMode: mode })}
    />
  );
}
