import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { DAY_NAMES, hasDay, toggleDay } from '@/domain/alarm/repeat-days';
import { createStylesHook } from '@/hooks/use-theme';
import { COMPACT_FONT_SCALE, RADII, SIZES } from '@/styles/metrics';

interface DayPickerProps {
  days: number;
  onChange(days: number): void;
}

export function DayPicker({ days, onChange }: DayPickerProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label="Repeat days" style={styles.days}>
      {DAY_NAMES.map((dayName, dayIndex) => {
        const isSelected = hasDay(days, dayIndex);
        return (
          <Touchable
            key={dayName}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={dayName}
            hitSlop={2}
            onPress={() => onChange(toggleDay(days, dayIndex))}
            style={[styles.day, isSelected && styles.selected]}
          >
            <AppText
              variant="chip"
              color={isSelected ? 'onAccentText' : 'secondaryText'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {dayName.slice(0, 2)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  days: { flexDirection: 'row', justifyContent: 'space-between', gap: 4 },
  day: {
    flexShrink: 1,
    width: SIZES.touchTarget,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.capsule,
    backgroundColor: colors.controlBackground,
  },
  selected: { backgroundColor: colors.accentFill },
}));
