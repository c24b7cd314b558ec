import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { needsAlphabetIndex } from '@/domain/library/alphabet';
import { useBarLayout } from '@/hooks/use-bar-layout';

import { AlphabetIndex } from './alphabet-index';

const INDEX_INSET = 16;

// By default the list follows its first visible row, also to that row's index in a new order.
const FIXED_SCROLL_POSITION = { disabled: true };

export interface IndexProps {
  /** One letter for each row of a list in alphabetical order. A long list gets the A-Z index. */
  initials?: string;
  /** The height of a bar that covers the top of the list. */
  topInset?: number;
  isIndexHidden?: boolean;
  /** The list returns to its top when this changes. */
  scrollResetKey?: string;
}

interface IndexedListProps<Row> extends FlashListProps<Row>, IndexProps {
  /** The number of rows before those that `initials` describes. */
  leadingRowCount?: number;
}

/** Returns the right padding that keeps rows clear of the A-Z index. */
export function getIndexInset(initials = ''): number {
  return needsAlphabetIndex(initials) ? INDEX_INSET : 0;
}

/** A virtualized list in a tab, clear of the floating bars. */
export function IndexedList<Row>({
  initials = '',
  topInset = 0,
  isIndexHidden = false,
  scrollResetKey,
  leadingRowCount = 0,
  contentContainerStyle,
  ...listProps
}: IndexedListProps<Row>): ReactElement {
  const listRef = useRef<FlashListRef<Row>>(null);
  const { contentPadding } = useBarLayout();

  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [scrollResetKey]);

  function scrollToRow(rowIndex: number): void {
    void listRef.current?.scrollToIndex({
      index: leadingRowCount + rowIndex,
      viewOffset: -topInset,
    });
  }

  return (
    <View style={styles.container}>
      <FlashList
        {...listProps}
        ref={listRef}
        maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={!needsAlphabetIndex(initials)}
        contentContainerStyle={[{ paddingBottom: contentPadding }, contentContainerStyle]}
      />
      {needsAlphabetIndex(initials) && !isIndexHidden && (
        <View style={[styles.index, { top: topInset, bottom: contentPadding }]}>
          <AlphabetIndex initials={initials} onSelect={scrollToRow} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  index: { position: 'absolute', right: 0, justifyContent: 'center', pointerEvents: 'box-none' },
});
