import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/ui/app-text';
import { formatFrequency, formatGain, formatShortFrequency } from '@/domain/equalizer/format';
import { MAX_GAIN_DB } from '@/domain/equalizer/gains';
import { createStylesHook, useTheme } from '@/hooks/use-theme';
import { getEqualizerColors } from '@/styles/equalizer-colors';
import { RADII } from '@/styles/metrics';

import { DENSE_FONT_SCALE, getSliderY, SLIDER_HEIGHT, SLIDER_POINTS_PER_DB } from './band-layout';
import { type GainGeometry, useGainControl } from './use-gain-control';

const THUMB_HEIGHT = 16;

const SLIDER_GEOMETRY: GainGeometry = {
  getTravelDb: ({ y }) => -y / SLIDER_POINTS_PER_DB,
  getTappedGainDb({ y }) {
    const gainDb = (getSliderY(0) - y) / SLIDER_POINTS_PER_DB;
    const isOnTrack = Math.abs(Math.round(gainDb)) <= MAX_GAIN_DB;
    return isOnTrack ? Math.round(gainDb) : null;
  },
};

interface GainSliderProps {
  bandIndex: number;
  frequencyHz: number;
  isDisabled: boolean;
}

/** One band. The whole column is the target, and a drag moves the thumb from where it is. */
export function GainSlider({ bandIndex, frequencyHz, isDisabled }: GainSliderProps): ReactElement {
  const styles = useStyles();
  const { thumbMark, controlShadow } = getEqualizerColors(useTheme());
  const { gainDb, gesture, accessibilityProps } = useGainControl({
    filterId: bandIndex,
    label: formatFrequency(frequencyHz),
    geometry: SLIDER_GEOMETRY,
    isDisabled,
  });
  const fillStyle = {
    top: getSliderY(Math.max(0, gainDb)),
    height: Math.abs(gainDb) * SLIDER_POINTS_PER_DB,
  };
  const thumbStyle = {
    top: getSliderY(gainDb) - THUMB_HEIGHT / 2,
    boxShadow: `0 0 0 1px ${controlShadow}, 0 2px 1px ${controlShadow}`,
  };
  return (
    <GestureDetector gesture={gesture}>
      <View {...accessibilityProps} style={styles.column}>
        <AppText
          variant={Number.isInteger(gainDb) ? 'caption' : 'micro'}
          color={gainDb === 0 ? 'secondaryText' : 'accentText'}
          maxFontSizeMultiplier={DENSE_FONT_SCALE}
          style={styles.gainLabel}
        >
          {formatGain(gainDb)}
        </AppText>
        <View style={styles.track} />
        <View style={[styles.fill, fillStyle]} />
        <View style={[styles.thumb, thumbStyle]}>
          <View style={[styles.thumbMark, { backgroundColor: thumbMark }]} />
        </View>
        <AppText variant="micro" color="secondaryText" maxFontSizeMultiplier={DENSE_FONT_SCALE}>
          {formatShortFrequency(frequencyHz)}
        </AppText>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  column: {
    flex: 1,
    height: SLIDER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: 8,
    paddingBottom: 11,
  },
  // Wider than the column, so that "−11.5" stays on one line.
  gainLabel: { width: 44, lineHeight: 16, letterSpacing: -0.3, textAlign: 'center' },
  track: {
    position: 'absolute',
    top: getSliderY(MAX_GAIN_DB),
    width: 6,
    height: 2 * MAX_GAIN_DB * SLIDER_POINTS_PER_DB,
    borderRadius: RADII.capsule,
    backgroundColor: colors.sliderTrack,
  },
  fill: { position: 'absolute', width: 6, borderRadius: 2, backgroundColor: colors.accentFill },
  thumb: {
    position: 'absolute',
    width: 24,
    height: THUMB_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.capsule,
    backgroundColor: colors.thumb,
  },
  thumbMark: { width: 10, height: 2, borderRadius: RADII.capsule },
}));
