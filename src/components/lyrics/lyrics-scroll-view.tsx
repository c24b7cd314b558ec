import { type ReactElement, type ReactNode, type Ref, useMemo, useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { FADE_INSET, type Viewport } from './edge-fade';

export interface LyricsScrollViewProps extends Omit<ScrollViewProps, 'children'> {
  ref?: Ref<ScrollView>;
  /** The space after the last line, as a fraction of the viewport's height. */
  endSpaceFraction?: number;
  children(viewport: Viewport): ReactNode;
}

/** gesture-handler's scroll view, so that scrolling does not drag Now Playing closed. */
export function LyricsScrollView({
  endSpaceFraction = 0,
  onScroll,
  children,
  ...props
}: LyricsScrollViewProps): ReactElement {
  const scrollOffset = useSharedValue(0);
  const [height, setHeight] = useState(0);
  const viewport = useMemo(() => ({ scrollOffset, height }), [scrollOffset, height]);
  const paddingBottom = FADE_INSET + height * endSpaceFraction;
  return (
    <ScrollView
      {...props}
      aria-label="Lyrics"
      showsVerticalScrollIndicator={false}
      scrollEventThrottle={16}
      contentContainerStyle={{ paddingTop: FADE_INSET, paddingBottom }}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onScroll={(event) => {
        scrollOffset.set(event.nativeEvent.contentOffset.y);
        onScroll?.(event);
      }}
    >
      {children(viewport)}
    </ScrollView>
  );
}
