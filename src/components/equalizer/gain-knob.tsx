import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { formatDecibels, formatFrequency, formatGain } from '@/domain/equalizer/format';
import { MAX_GAIN_DB, type ShelfId } from '@/domain/equalizer/gains';
import { COMPACT_FONT_SCALE, INSETS } from '@/styles/metrics';

import { SLIDER_POINTS_PER_DB } from './band-layout';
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
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.header}>
        <AppText
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {label}{' '}
          <AppText variant="micro" color="tertiaryText">
            {formatFrequency(frequencyHz)}
          </AppText>
        </AppText>
        <AppText
          variant="label"
          color={gainDb === 0 ? 'secondaryText' : 'accentText'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {formatDecibels(gainDb)}
        </AppText>
      </View>
      <GestureDetector gesture={gesture}>
        <View {...accessibilityProps} style={styles.knob}>
          <KnobFace gainDb={gainDb} />
          <View style={styles.limits}>
            {[-MAX_GAIN_DB, MAX_GAIN_DB].map((limitDb) => (
              <AppText
                key={limitDb}
                variant="micro"
                color="tertiaryText"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {formatGain(limitDb)}
              </AppText>
            ))}
          </View>
        </View>
      </GestureDetector>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, paddingTop: 11, paddingBottom: 3 },
  header: { flexDirection: 'row', alignItems: 'baseline', paddingHorizontal: INSETS.bar },
  title: { flex: 1 },
  knob: { ...KNOB_SIZE, alignSelf: 'center', marginTop: 2 },
  limits: {
    position: 'absolute',
    left: 3,
    right: 3,
    bottom: 3,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
});
