/**
 * An item of a stored list, such as the queue or a playlist. Positions ascend with gaps, so that an
 * insertion or a move rewrites only the affected rows.
 */
export interface PositionedItem {
  position: number;
}

export interface ListChanges<Item> {
  removedItems: Item[];
  addedItems: Item[];
}

const POSITION_STEP = 65_536;

export function getInitialPosition(index: number): number {
  return index * POSITION_STEP;
}

export function renumberItems<Item extends PositionedItem>(items: readonly Item[]): Item[] {
  return items.map((item, index) => ({ ...item, position: getInitialPosition(index) }));
}

/** Inserts `newItems` before `index` and assigns their positions. */
export function insertItems<Item extends PositionedItem>(
  items: readonly Item[],
  index: number,
  newItems: readonly Item[],
): Item[] {
  const gapCount = newItems.length + 1;
  const nextPosition = items[index]?.position;
  const lowerBound = items[index - 1]?.position ?? (nextPosition ?? 0) - gapCount * POSITION_STEP;
  const upperBound = nextPosition ?? lowerBound + gapCount * POSITION_STEP;
  const step = Math.floor((upperBound - lowerBound) / gapCount);
  const positionedItems = newItems.map((item, offset) => ({
    ...item,
    position: lowerBound + step * (offset + 1),
  }));
  const mergedItems = items.slice(0, index).concat(positionedItems, items.slice(index));
  return step === 0 ? renumberItems(mergedItems) : mergedItems;
}

/** Moves one item so that it ends up at `toIndex`. */
export function moveItem<Item extends PositionedItem>(
  items: readonly Item[],
  fromIndex: number,
  toIndex: number,
): Item[] {
  const remainingItems = items.slice();
  const movedItems = remainingItems.splice(fromIndex, 1);
  return insertItems(remainingItems, toIndex, movedItems);
}

/** Compares by object identity in one pass. An item that changed is both removed and added. */
export function getListChanges<Item extends PositionedItem>(
  previousItems: readonly Item[],
  items: readonly Item[],
): ListChanges<Item> {
  const changes: ListChanges<Item> = { removedItems: [], addedItems: [] };
  if (previousItems === items) return changes;

  let previousIndex = 0;
  let index = 0;
  while (previousIndex < previousItems.length || index < items.length) {
    const previousItem = previousItems[previousIndex];
    const item = items[index];
    if (previousItem === item) {
      previousIndex++;
      index++;
    } else if (previousItem && (!item || previousItem.position <= item.position)) {
      changes.removedItems.push(previousItem);
      previousIndex++;
    } else if (item) {
      changes.addedItems.push(item);
      index++;
    }
  }
  return changes;
}
