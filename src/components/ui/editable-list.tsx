import { createContext, memo, type ReactElement, use, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import ReorderableList, {
  type ReorderableListProps,
  useIsActive,
  useReorderableDrag,
} from 'react-native-reorderable-list';

import { createStylesHook } from '@/hooks/use-theme';
import { INSETS, RADII, SIZES } from '@/styles/metrics';

import { triggerHaptic } from './haptics';
import { Icon } from './icon';
import { SwipeToRemove } from './swipe-to-remove';

const DRAG_ACTIVATION_DISTANCE = 6;
const LIFTED_CELL_STYLE = { opacity: 1 };
const RENDERED_SCREEN_COUNT = 5;
const MAX_REMOVED_ITEM_COUNT = 500;

const HANDLE_ACTIONS = [
  { name: 'increment' },
  { name: 'decrement' },
  { name: 'remove', label: 'Remove' },
];

interface ListEdits {
  onMove(fromIndex: number, toIndex: number): void;
  onRemove(index: number): void;
}

interface RowEdits extends ListEdits {
  index: number;
  itemCount: number;
}

const RowEditsContext = createContext<RowEdits | null>(null);

/** The `trailing` control of a row in an EditableList. It also gives screen readers both edits. */
export function DragHandle({ title }: { title: string }): ReactElement {
  const styles = useStyles();
  const startDrag = useReorderableDrag();
  const isLifted = useIsActive();
  const rowEdits = use(RowEditsContext);
  if (!rowEdits) throw new Error('DragHandle was rendered outside EditableList');
  const { index, itemCount, onMove, onRemove } = rowEdits;

  // This gesture only observes the touch. The list's own pan gesture then moves the row.
  const touchGesture = Gesture.Manual()
    .runOnJS(true)
    .onTouchesDown(() => {
      triggerHaptic();
      startDrag();
    });

  function performAction(actionName: string): void {
    if (actionName === 'remove') return onRemove(index);
    const toIndex = actionName === 'increment' ? index + 1 : index - 1;
    if (toIndex >= 0 && toIndex < itemCount) onMove(index, toIndex);
  }

  return (
    <GestureDetector gesture={touchGesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={`Reorder ${title}`}
        aria-valuemin={1}
        aria-valuemax={itemCount}
        aria-valuenow={index + 1}
        aria-valuetext={`${index + 1} of ${itemCount}`}
        accessibilityActions={HANDLE_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => performAction(nativeEvent.actionName)}
        style={styles.handle}
      >
        <Icon
          name="reorder-three-outline"
          size={24}
          color={isLifted ? 'accentFill' : 'tertiaryText'}
        />
      </View>
    </GestureDetector>
  );
}

interface EditableRowProps<Item> extends RowEdits {
  item: Item;
  renderRow(item: Item, index: number): ReactElement;
}

function EditableRow<Item>({ item, renderRow, ...edits }: EditableRowProps<Item>): ReactElement {
  const styles = useStyles();
  const isLifted = useIsActive();

  function handleRemove(): void {
    triggerHaptic();
    edits.onRemove(edits.index);
  }

  return (
    <SwipeToRemove isEnabled={!isLifted} onRemove={handleRemove}>
      {isLifted && <View style={[StyleSheet.absoluteFill, styles.liftedBackground]} />}
      <RowEditsContext value={edits}>{renderRow(item, edits.index)}</RowEditsContext>
    </SwipeToRemove>
  );
}

// A scroll then renders only the rows that it adds.
const MemoizedRow = memo(EditableRow) as typeof EditableRow;

/**
 * Changes when many items are removed at once, as by "Clear upcoming". A mounted ReorderableList
 * would make one call to the UI thread for each of them.
 */
function useListKey(itemCount: number): number {
  const [previousCount, setPreviousCount] = useState(itemCount);
  const [key, setKey] = useState(0);
  if (itemCount !== previousCount) setPreviousCount(itemCount);
  if (previousCount - itemCount > MAX_REMOVED_ITEM_COUNT) setKey(key + 1);
  return key;
}

type ForwardedProps =
  'ListHeaderComponent' | 'ListEmptyComponent' | 'contentContainerStyle' | 'onScroll';

interface EditableListProps<Item>
  extends ListEdits, Pick<ReorderableListProps<Item>, ForwardedProps> {
  /** `onMove` must update these synchronously, or the dropped row jumps back for a frame. */
  items: Item[];
  getKey(item: Item): string;
  /** Renders a row that contains a DragHandle. */
  renderRow(item: Item, index: number): ReactElement;
}

/** A virtualized list whose rows are dragged to reorder and swiped to remove. */
export function EditableList<Item>({
  items,
  getKey,
  renderRow,
  onMove,
  onRemove,
  ...listProps
}: EditableListProps<Item>): ReactElement {
  // Only vertical movement reorders, which leaves horizontal movement to the rows.
  const panGesture = useMemo(
    () => Gesture.Pan().activeOffsetY([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE]),
    [],
  );
  const listKey = useListKey(items.length);
  const rowProps = { itemCount: items.length, renderRow, onMove, onRemove };
  return (
    <ReorderableList
      key={listKey}
      {...listProps}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => <MemoizedRow {...rowProps} item={item} index={index} />}
      onReorder={({ from, to }) => onMove(from, to)}
      panGesture={panGesture}
      cellAnimations={LIFTED_CELL_STYLE}
      shouldUpdateActiveItem
      windowSize={RENDERED_SCREEN_COUNT}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  handle: {
    width: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  liftedBackground: {
    marginHorizontal: INSETS.highlight,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.liftedBackground,
    boxShadow: `0 10px 24px ${colors.shadow}`,
  },
}));
