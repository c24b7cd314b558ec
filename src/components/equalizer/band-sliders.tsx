import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { BAND_FREQUENCIES_HZ } from '@/domain/equalizer/filters';
import { useTheme } from '@/hooks/use-theme';

import {
  AXIS_INSET,
  AXIS_WIDTH,
  COLUMN_WIDTH,
  getColumnX,
  getSliderY,
  SLIDER_HEIGHT,
} from './band-layout';
import { GainSlider } from './gain-slider';

const COLUMN_BOUNDARY_XS = BAND_FREQUENCIES_HZ.slice(1).map(
  (_, bandIndex) => getColumnX(bandIndex) + COLUMN_WIDTH / 2,
);

function getTickRowPath(gainDb: number, tickWidth: number): string {
  const y = getSliderY(gainDb);
  return COLUMN_BOUNDARY_XS.map((x) => `M${x - tickWidth / 2},${y}h${tickWidth}`).join('');
}

const ZERO_TICKS_PATH = getTickRowPath(0, 12);
const MINOR_TICKS_PATH = [-12, -6, 6, 12].map((gainDb) => getTickRowPath(gainDb, 5)).join('');

export function BandSliders({ isDisabled }: { isDisabled: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <View>
      <Svg
        aria-hidden
        width="100%"
        height={SLIDER_HEIGHT}
        viewBox={`0 0 ${AXIS_WIDTH} ${SLIDER_HEIGHT}`}
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Path d={ZERO_TICKS_PATH} stroke={colors.inactiveTick} />
        <Path d={MINOR_TICKS_PATH} stroke={colors.inactiveTick} opacity={0.6} />
      </Svg>
      <View style={styles.columns}>
        {BAND_FREQUENCIES_HZ.map((frequencyHz, bandIndex) => (
          <GainSlider
            key={frequencyHz}
            bandIndex={bandIndex}
            frequencyHz={frequencyHz}
            isDisabled={isDisabled}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', paddingHorizontal: `${(AXIS_INSET / AXIS_WIDTH) * 100}%` },
});
