import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import type { TimedLine } from '@/domain/lyrics/lyrics';

import { EdgeFade, type Viewport } from './edge-fade';

const INACTIVE_OPACITY = 0.54;
const INACTIVE_SCALE = 0.94;
const EMPHASIS_TIMING = { duration: 300 };
const BREAK_ICON_SIZE = 36;
/** The text is large already, and one line must fit in the viewport. */
const MAX_FONT_SCALE = 1.5;

interface SynchronizedLineProps {
  line: TimedLine;
  index: number;
  isCurrent: boolean;
  viewport: Viewport;
  onMeasure(index: number, offset: number): void;
  onPress(index: number, line: TimedLine): void;
}

export const SynchronizedLine = memo(function SynchronizedLine({
  line,
  index,
  isCurrent,
  viewport,
  onMeasure,
  onPress,
}: SynchronizedLineProps): ReactElement {
  const emphasisStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isCurrent ? 1 : INACTIVE_OPACITY, EMPHASIS_TIMING),
    transform: [{ scale: withTiming(isCurrent ? 1 : INACTIVE_SCALE, EMPHASIS_TIMING) }],
  }));
  return (
    <EdgeFade viewport={viewport} onMeasure={(offset) => onMeasure(index, offset)}>
      <Touchable
        aria-label={line.text || 'Instrumental'}
        accessibilityHint="Plays from this line"
        accessibilityState={{ selected: isCurrent }}
        style={styles.line}
        onPress={() => onPress(index, line)}
      >
        <Animated.View style={[styles.content, emphasisStyle]}>
          {line.text ? (
            <AppText variant="lyric" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {line.text}
            </AppText>
          ) : (
            <Icon name="ellipsis-horizontal" size={BREAK_ICON_SIZE} />
          )}
        </Animated.View>
      </Touchable>
    </EdgeFade>
  );
});

const styles = StyleSheet.create({
  line: { paddingVertical: 9 },
  content: { transformOrigin: 'left center' },
});
