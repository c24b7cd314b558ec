import { useCallback, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import type { LyricsScrollViewProps } from './lyrics-scroll-view';

/** Leaves room for one line above the current one. */
const CURRENT_LINE_TOP = 76;
const RESUME_DELAY_MS = 3000;
/** Scroll events do not state their cause. Those this soon after scrollTo are its animation. */
const SCROLL_ANIMATION_MS = 800;

interface LineFollower {
  scrollViewProps: Omit<LyricsScrollViewProps, 'children'>;
  setLineOffset(index: number, offset: number): void;
  /** Scrolls to a line, also if the listener has just scrolled. */
  resumeAtLine(index: number): void;
}

/** Scrolls to each new current line, unless the listener is scrolling or has just done so. */
export function useLineFollower(currentIndex: number): LineFollower {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const lineOffsets = useRef<number[]>([]);
  const followedIndex = useRef(currentIndex);
  const isDragging = useRef(false);
  const resumeTimeMs = useRef(0);
  const animationEndTimeMs = useRef(0);

  const scrollToFollowedLine = useCallback((isAnimated: boolean) => {
    if (isDragging.current || Date.now() < resumeTimeMs.current) return;
    const lineOffset = lineOffsets.current[followedIndex.current] ?? 0;
    const y = Math.max(0, lineOffset - CURRENT_LINE_TOP);
    animationEndTimeMs.current = Date.now() + SCROLL_ANIMATION_MS;
    scrollViewRef.current?.scrollTo({ y, animated: isAnimated });
  }, []);

  useEffect(() => {
    followedIndex.current = currentIndex;
    scrollToFollowedLine(!isMotionReduced);
  }, [currentIndex, isMotionReduced, scrollToFollowedLine]);

  const setLineOffset = useCallback(
    (index: number, offset: number) => {
      lineOffsets.current[index] = offset;
      if (index === followedIndex.current) scrollToFollowedLine(false);
    },
    [scrollToFollowedLine],
  );

  const resumeAtLine = useCallback(
    (index: number) => {
      followedIndex.current = index;
      resumeTimeMs.current = 0;
      scrollToFollowedLine(!isMotionReduced);
    },
    [isMotionReduced, scrollToFollowedLine],
  );

  function suspendFollowing(isDragActive: boolean): void {
    isDragging.current = isDragActive;
    resumeTimeMs.current = Date.now() + RESUME_DELAY_MS;
  }

  const scrollViewProps = {
    ref: scrollViewRef,
    onContentSizeChange: () => scrollToFollowedLine(false),
    onScrollBeginDrag: () => suspendFollowing(true),
    onScrollEndDrag: () => suspendFollowing(false),
    // Momentum, a screen reader and a mouse wheel all scroll without a drag.
    onScroll() {
      if (Date.now() > animationEndTimeMs.current) suspendFollowing(isDragging.current);
    },
  };
  return { scrollViewProps, setLineOffset, resumeAtLine };
}
