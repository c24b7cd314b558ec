import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardRow } from '@/components/ui/card-row';
import type { ChoiceOption } from '@/components/ui/chip-group';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { ReplayGainMode } from '@/domain/playback/replay-gain';
import { useStoreState } from '@/hooks/use-app';
import { GAPS } from '@/styles/metrics';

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
    <View style={styles.row}>
      <CardRow
        icon="volume-medium-outline"
        title="ReplayGain"
        subtitle={MODE_DESCRIPTIONS[replayGainMode]}
      />
      <View style={styles.control}>
        <SegmentedControl
          label="ReplayGain"
          options={MODE_OPTIONS}
          selectedValue={replayGainMode}
          onSelect={(mode) => updateSettings({ replayGainMode: mode })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: 6, paddingBottom: GAPS.grid },
  control: { alignItems: 'flex-start', paddingTop: 2, paddingLeft: 48 },
});
