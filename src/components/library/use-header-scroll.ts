import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import { type ScrollHandlerProcessed, useAnimatedScrollHandler } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useTitleOffset } from './collection-header';
import { useTitleBarHeight } from './title-bar';

const TITLE_AND_BUTTONS_HEIGHT = 122;

/** How much of CollectionHeader has scrolled under the title bar. */
type HiddenPart = 'none' | 'title' | 'all';

interface HeaderScroll {
  hiddenPart: HiddenPart;
  handleScroll: ScrollViewProps['onScroll'];
  /** The same handler for a list that reports on the UI thread. */
  handleAnimatedScroll: ScrollHandlerProcessed;
}

export function useHeaderScroll(): HeaderScroll {
  const [hiddenPart, setHiddenPart] = useState<HiddenPart>('none');
  const titleScrollY = useTitleOffset() - useTitleBarHeight();

  function handleOffset(scrollY: number): void {
    if (scrollY <= titleScrollY) setHiddenPart('none');
    else setHiddenPart(scrollY < titleScrollY + TITLE_AND_BUTTONS_HEIGHT ? 'title' : 'all');
  }

  return {
    hiddenPart,
    handleScroll: ({ nativeEvent }) => handleOffset(nativeEvent.contentOffset.y),
    handleAnimatedScroll: useAnimatedScrollHandler(({ contentOffset }) =>
      scheduleOnRN(handleOffset, contentOffset.y),
    ),
  };
}
