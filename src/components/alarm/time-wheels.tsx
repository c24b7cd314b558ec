import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { getTimeParts, getTwelveHour } from '@/domain/clock/format-time';
import type { ClockSettings } from '@/domain/clock/local-time';
import { padToTwoDigits, type TimeOfDay } from '@/domain/clock/time-of-day';
import { createStylesHook } from '@/hooks/use-theme';
import { RADII, SIZES } from '@/styles/metrics';

import { NumberWheel } from './number-wheel';

interface TimeWheelsProps {
  time: TimeOfDay;
  settings: ClockSettings;
  onChange(time: TimeOfDay): void;
}

export function TimeWheels({ time, settings, onChange }: TimeWheelsProps): ReactElement {
  const styles = useStyles();
  const { period } = getTimeParts(time, settings);
  return (
    <View style={styles.wheels}>
      <View style={styles.band} />
      <NumberWheel
        label="Hour"
        value={time.hour}
        valueCount={24}
        formatValue={(hour) => (period ? String(getTwelveHour(hour)) : padToTwoDigits(hour))}
        onChange={(hour) => onChange({ ...time, hour })}
      />
      <AppText aria-hidden variant="largeTitle" allowFontScaling={false} style={styles.colon}>
        :
      </AppText>
      <NumberWheel
        label="Minute"
        value={time.minute}
        valueCount={60}
        formatValue={padToTwoDigits}
        onChange={(minute) => onChange({ ...time, minute })}
      />
      {period && (
        <Button
          variant="secondary"
          icon="swap-vertical"
          label={period}
          accessibilityHint="Switches between am and pm"
          onPress={() => onChange({ ...time, hour: (time.hour + 12) % 24 })}
          style={styles.period}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  wheels: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: -7,
  },
  band: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 62,
    borderRadius: RADII.card,
    backgroundColor: colors.controlBackground,
  },
  colon: { width: 14, marginBottom: 6, textAlign: 'center' },
  period: { minHeight: SIZES.touchTarget, gap: 4, paddingHorizontal: 12 },
}));
