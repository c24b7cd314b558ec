import { useState } from 'react';
import { type ScrollViewProps, useWindowDimensions } from 'react-native';
import { type ScrollHandlerProcessed, useAnimatedScrollHandler } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { HEADER_SCREEN_FRACTION } from './collection-header';
import { useTitleBarHeight } from './title-bar';

// Distances from the bottom of the header.
const TITLE_BOTTOM_OFFSET = 156;
const BUTTON_BOTTOM_OFFSET = 28;

/** How much of CollectionHeader has scrolled under the title bar. */
type HiddenPart = 'none' | 'title' | 'all';

interface HeaderScroll {
  hiddenPart: HiddenPart;
  handleScroll: ScrollViewProps['onScroll'];
  /** The same handler for a list that reports on the UI thread. */
  handleAnimatedScroll: ScrollHandlerProcessed;
}

function getHiddenPart(visibleHeight: number): HiddenPart {
  if (visibleHeight > TITLE_BOTTOM_OFFSET) return 'none';
  return visibleHeight > BUTTON_BOTTOM_OFFSET ? 'title' : 'all';
}

export function useHeaderScroll(): HeaderScroll {
  const [hiddenPart, setHiddenPart] = useState<HiddenPart>('none');
  const headerHeight = useWindowDimensions().height * HEADER_SCREEN_FRACTION;
  const titleBarHeight = useTitleBarHeight();

  function handleOffset(offsetY: number): void {
    setHiddenPart(getHiddenPart(headerHeight - titleBarHeight - offsetY));
  }

  return {
    hiddenPart,
    handleScroll: ({ nativeEvent }) => handleOffset(nativeEvent.contentOffset.y),
    handleAnimatedScroll: useAnimatedScrollHandler(({ contentOffset }) =>
      scheduleOnRN(handleOffset, contentOffset.y),
    ),
  };
}
