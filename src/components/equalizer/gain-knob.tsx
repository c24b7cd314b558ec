import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { formatDecibels, formatFrequency, formatGain } from '@/domain/equalizer/format';
import { MAX_GAIN_DB, type ShelfId } from '@/domain/equalizer/gains';
import { INSETS } from '@/styles/metrics';

import { DENSE_FONT_SCALE, SLIDER_POINTS_PER_DB } from './band-layout';
import {
  KNOB_CAP_RADIUS,
  KNOB_CENTER,
  KNOB_DEGREES_PER_DB,
  KNOB_SIZE,
  KnobFace,
} from './knob-face';
import { type GainGeometry, useGainControl } from './use-gain-control';

const KNOB_GEOMETRY: GainGeometry = {
  getTravelDb: ({ x, y }) => (x - y) / SLIDER_POINTS_PER_DB,
  getTappedGainDb({ x, y }) {
    const offset = { x: x - KNOB_CENTER.x, y: y - KNOB_CENTER.y };
    if (Math.hypot(offset.x, offset.y) <= KNOB_CAP_RADIUS) return null;
    const degrees = (Math.atan2(offset.x, -offset.y) * 180) / Math.PI;
    return Math.round(degrees / KNOB_DEGREES_PER_DB);
  },
};

interface GainKnobProps {
  shelfId: ShelfId;
  label: string;
  frequencyHz: number;
  isDisabled: boolean;
}

/** One shelf. A drag up or to the right raises it, and a tap on the scale selects that gain. */
export function GainKnob({ shelfId, label, frequencyHz, isDisabled }: GainKnobProps): ReactElement {
  const { gainDb, gesture, accessibilityProps } = useGainControl({
    filterId: shelfId,
    label,
    geometry: KNOB_GEOMETRY,
    isDisabled,
  });
  const scaleLabels = [
    formatGain(-MAX_GAIN_DB),
    formatFrequency(frequencyHz),
    formatGain(MAX_GAIN_DB),
  ];
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.header}>
        <AppText variant="label" maxFontSizeMultiplier={DENSE_FONT_SCALE}>
          {label}
        </AppText>
        <AppText
          variant="label"
          color={gainDb === 0 ? 'secondaryText' : 'accentText'}
          maxFontSizeMultiplier={DENSE_FONT_SCALE}
        >
          {formatDecibels(gainDb)}
        </AppText>
      </View>
      <GestureDetector gesture={gesture}>
        <View {...accessibilityProps} style={styles.knob}>
          <KnobFace gainDb={gainDb} />
          <View style={styles.scaleLabels}>
            {scaleLabels.map((text) => (
              <AppText
                key={text}
                variant="micro"
                color="tertiaryText"
                maxFontSizeMultiplier={DENSE_FONT_SCALE}
              >
                {text}
              </AppText>
            ))}
          </View>
        </View>
      </GestureDetector>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, paddingTop: 11, paddingBottom: 4 },
  header: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: INSETS.bar },
  knob: { ...KNOB_SIZE, alignSelf: 'center', marginTop: 2 },
  scaleLabels: {
    position: 'absolute',
    left: 3,
    right: 3,
    bottom: 3,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
});
