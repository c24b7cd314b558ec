import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/hooks/use-theme';
import { COMPACT_FONT_SCALE, RADII } from '@/styles/metrics';

import { AppText } from './app-text';
import type { ChoiceOption } from './chip-group';
import { Touchable } from './touchable';

export interface SegmentedControlProps<Value> {
  label: string;
  options: readonly ChoiceOption<Value>[];
  selectedValue: Value;
  onSelect(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: 6, bottom: 6 }}
            onPress={() => onSelect(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="chip"
              color={isSelected ? 'onAccentText' : 'secondaryText'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  control: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADII.capsule,
    backgroundColor: colors.controlBackground,
  },
  segment: {
    minWidth: 56,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: RADII.capsule,
  },
  selected: { backgroundColor: colors.accentFill },
}));
