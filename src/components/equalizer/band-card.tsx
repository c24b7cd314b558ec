import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { getOutputGainDb } from '@/domain/equalizer/attenuation';
import { formatDecibels } from '@/domain/equalizer/format';
import { useStoreState } from '@/hooks/use-app';
import { OUTPUT_SAMPLE_RATE } from '@/services/audio/audio-output';
import { getActivePresetName, getAppliedGains } from '@/stores/equalizer/equalizer-state';
import { GAPS, INSETS } from '@/styles/metrics';

import { BandSliders } from './band-sliders';
import { ResponseCurve } from './response-curve';

function BandCardHeader({ isDisabled }: { isDisabled: boolean }): ReactElement {
  const presetName = useStoreState('equalizerStore', getActivePresetName);
  const gains = useStoreState('equalizerStore', useShallow(getAppliedGains));
  const outputText = `Output ${formatDecibels(getOutputGainDb(gains, OUTPUT_SAMPLE_RATE))}`;
  return (
    <View accessible style={styles.header}>
      <AppText variant="label" numberOfLines={1} style={styles.presetName}>
        {presetName}
      </AppText>
      <AppText variant="caption" color="secondaryText" isTabular>
        {isDisabled ? 'Bypassed' : outputText}
      </AppText>
    </View>
  );
}

/** The active preset's name, the total attenuation, the response curve and the ten sliders. */
export function BandCard({ isDisabled }: { isDisabled: boolean }): ReactElement {
  return (
    <Card>
      <BandCardHeader isDisabled={isDisabled} />
      <ResponseCurve />
      <BandSliders isDisabled={isDisabled} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.row,
    paddingHorizontal: INSETS.card,
    paddingTop: 11,
    paddingBottom: 3,
  },
  presetName: { flex: 1 },
});
