import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { type LayoutRectangle, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { GAPS, INSETS } from '@/styles/metrics';

import { Chip, type ChipProps } from './chip';

/** A shorter scroll would only take the first chip out of line with the screen's inset. */
const MIN_SCROLL_X = 40;

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
}

export type ChipOption<Value> = ChoiceOption<Value> & ChipProps;

interface ChipGroupProps<Value> {
  options: readonly ChipOption<Value>[];
  selectedValue: Value;
  onSelect(value: NoInfer<Value>): void;
}

/** A scrolling row of tabs that keeps the selected one in view. */
export function ChipGroup<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: ChipGroupProps<Value>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const chipLayouts = useRef(new Map<Value, LayoutRectangle>());
  const { width } = useWindowDimensions();
  const animated = !useReducedMotion();

  const revealSelectedChip = useCallback(() => {
    const layout = chipLayouts.current.get(selectedValue);
    if (!layout) return;
    const centeredX = layout.x + (layout.width - width) / 2;
    scrollViewRef.current?.scrollTo({ x: centeredX < MIN_SCROLL_X ? 0 : centeredX, animated });
  }, [selectedValue, width, animated]);

  useEffect(revealSelectedChip, [revealSelectedChip]);

  return (
    <ScrollView
      ref={scrollViewRef}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.group}
      contentContainerStyle={styles.content}
    >
      {options.map(({ value, ...chipProps }) => (
        <Chip
          key={value}
          role="tab"
          aria-selected={value === selectedValue}
          {...chipProps}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
          onLayout={(event) => {
            chipLayouts.current.set(value, event.nativeEvent.layout);
            if (value === selectedValue) revealSelectedChip();
          }}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexGrow: 0, flexShrink: 0 },
  content: { gap: GAPS.chip, paddingHorizontal: INSETS.screen, paddingVertical: 6 },
});
