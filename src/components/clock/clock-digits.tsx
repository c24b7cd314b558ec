import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { getTimeParts } from '@/domain/clock/format-time';
import type { ClockSettings } from '@/domain/clock/local-time';
import { getTimeOfDay } from '@/domain/clock/time-of-day';
import { TEXT_STYLES, type TextVariant } from '@/styles/typography';

const PERIOD_SCALE = 0.3;
const MIN_PERIOD_FONT_SIZE = 14;

interface ClockDigitsProps {
  timeMs: number;
  settings: ClockSettings;
  variant: TextVariant;
}

/** A large time, whose am or pm is small. It does not scale with the phone's text size. */
export function ClockDigits({ timeMs, settings, variant }: ClockDigitsProps): ReactElement {
  const { digits, period } = getTimeParts(getTimeOfDay(timeMs, settings.timeZone), settings);
  const fontSize = Math.max(MIN_PERIOD_FONT_SIZE, TEXT_STYLES[variant].fontSize! * PERIOD_SCALE);
  return (
    <View accessible style={styles.time}>
      <AppText variant={variant} isTabular allowFontScaling={false}>
        {digits}
      </AppText>
      {period && (
        <AppText
          variant={variant}
          allowFontScaling={false}
          style={[styles.period, { fontSize, lineHeight: fontSize * 1.3 }]}
        >
          {period}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  time: { flexDirection: 'row', alignItems: 'baseline', gap: 5 },
  period: { letterSpacing: 0 },
});
