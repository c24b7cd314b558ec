import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { getAdjustableProps } from '@/components/ui/adjustable-props';
import { AppText } from '@/components/ui/app-text';
import { triggerHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/icon';
import { getPolarPoint, type Point } from '@/components/ui/polar-geometry';
import { SLEEP_DURATION_RANGE_MIN } from '@/domain/sleep/sleep-timer';
import { ThemeContext } from '@/providers/theme-context';
import { DARK_THEME, LIGHT_THEME } from '@/styles/colors';
import { RADII } from '@/styles/metrics';
import { SLEEP_DIAL_COLORS } from '@/styles/night';

import { DialDrawing } from './dial-drawing';
import { ARC_RADIUS, DIAL_CENTER, DIAL_SIZE, getDialDegrees, getDurationAt } from './dial-geometry';

const THUMB_SIZE = 34;
const DRAG_ACTIVATION_DISTANCE = 2;
const MAX_SCREEN_HEIGHT_FRACTION = 0.38;

interface DurationDialProps {
  durationMin: number;
  /** The text under the number. */
  unitLabel: string;
  onChange(durationMin: number): void;
}

function DialContent({
  durationMin,
  unitLabel,
}: Omit<DurationDialProps, 'onChange'>): ReactElement {
  // The last minutes of a countdown are below the start of the scale.
  const scaleMinutes = Math.max(durationMin, SLEEP_DURATION_RANGE_MIN.minimum);
  const thumb = getPolarPoint(DIAL_CENTER, ARC_RADIUS, getDialDegrees(scaleMinutes));
  return (
    <>
      <DialDrawing durationMin={scaleMinutes} />
      <ThemeContext value={DARK_THEME}>
        <View style={styles.value}>
          <AppText variant="dialValue" isTabular allowFontScaling={false}>
            {durationMin}
          </AppText>
          <AppText variant="label" allowFontScaling={false}>
            {unitLabel}
          </AppText>
        </View>
      </ThemeContext>
      <ThemeContext value={LIGHT_THEME}>
        <View style={[styles.thumb, { left: thumb.x, top: thumb.y }]}>
          <Icon name="moon" size={16} color="accentText" />
        </View>
      </ThemeContext>
    </>
  );
}

/** It is laid out at DIAL_SIZE and scaled down to fit a small screen. */
export function DurationDial({
  durationMin,
  unitLabel,
  onChange,
}: DurationDialProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const scale = Math.min(
    1,
    width / DIAL_SIZE.width,
    (height * MAX_SCREEN_HEIGHT_FRACTION) / DIAL_SIZE.height,
  );

  function selectDurationAt({ x, y }: Point): void {
    const touchedMin = getDurationAt({ x: x / scale, y: y / scale });
    if (touchedMin === null || touchedMin === durationMin) return;
    triggerHaptic();
    onChange(touchedMin);
  }

  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).minDistance(DRAG_ACTIVATION_DISTANCE).onUpdate(selectDurationAt),
    Gesture.Tap().runOnJS(true).onEnd(selectDurationAt),
  );
  const accessibilityProps = getAdjustableProps({
    ...SLEEP_DURATION_RANGE_MIN,
    label: 'Duration',
    value: durationMin,
    valueText: `${durationMin} ${unitLabel}`,
    onChange,
  });
  return (
    <GestureDetector gesture={gesture}>
      <View
        {...accessibilityProps}
        style={[styles.dial, { width: DIAL_SIZE.width * scale, height: DIAL_SIZE.height * scale }]}
      >
        <View style={[styles.content, { transform: [{ scale }] }]}>
          <DialContent durationMin={durationMin} unitLabel={unitLabel} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  content: { ...DIAL_SIZE, pointerEvents: 'none' },
  value: { position: 'absolute', top: 116, alignSelf: 'center', alignItems: 'center' },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    margin: -THUMB_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.capsule,
    backgroundColor: SLEEP_DIAL_COLORS.thumb,
  },
});
