import { insertItems, moveItem } from '@/domain/ordered-list';

import {
  createQueueItems,
  getCurrentItem,
  type Queue,
  type QueueInput,
  type QueueItem,
} from './queue';

// Sorts after every index, and is exact in any SQLite binding.
const LAST_ORIGINAL_ORDER = 2 ** 31 - 1;

/** The ids of `items` must count up from `queue.nextItemId`. The current item stays current. */
function insertNewItems(queue: Queue, index: number, items: readonly QueueItem[]): Queue {
  const isBeforeCurrent = queue.items.length > 0 && index <= queue.currentIndex;
  return {
    ...queue,
    items: insertItems(queue.items, Math.min(index, queue.items.length), items),
    currentIndex: isBeforeCurrent ? queue.currentIndex + items.length : queue.currentIndex,
    nextItemId: queue.nextItemId + items.length,
  };
}

/** Inserts `items` before `index` with new ids, because they may come from the alarm's queue. */
export function insertQueueItems(queue: Queue, index: number, items: readonly QueueItem[]): Queue {
  const newItems = items.map((item, offset) => ({ ...item, id: queue.nextItemId + offset }));
  return insertNewItems(queue, index, newItems);
}

function insertInput(queue: Queue, index: number, input: QueueInput, originalOrder: number): Queue {
  const items = createQueueItems(input, queue.nextItemId).map((item) => ({
    ...item,
    originalOrder,
  }));
  return insertNewItems(queue, index, items);
}

export function insertAfterCurrent(queue: Queue, input: QueueInput): Queue {
  const originalOrder = getCurrentItem(queue)?.originalOrder ?? 0;
  return insertInput(queue, queue.currentIndex + 1, input, originalOrder);
}

export function appendToQueue(queue: Queue, input: QueueInput): Queue {
  return insertInput(queue, queue.items.length, input, LAST_ORIGINAL_ORDER);
}

function getIndexAfterMove(index: number, fromIndex: number, toIndex: number): number {
  if (index === fromIndex) return toIndex;
  if (fromIndex < index && index <= toIndex) return index - 1;
  if (toIndex <= index && index < fromIndex) return index + 1;
  return index;
}

/** Ignores an index outside the queue, which a drag reports if the queue shrank meanwhile. */
export function moveQueueItem(queue: Queue, fromIndex: number, toIndex: number): Queue {
  if (!queue.items[fromIndex] || !queue.items[toIndex]) return queue;
  return {
    ...queue,
    items: moveItem(queue.items, fromIndex, toIndex),
    currentIndex: getIndexAfterMove(queue.currentIndex, fromIndex, toIndex),
  };
}

/** If the current item is removed, the next remaining item becomes current, or else the first. */
export function removeQueueItems(queue: Queue, shouldRemove: (item: QueueItem) => boolean): Queue {
  const items = queue.items.filter((item) => !shouldRemove(item));
  if (items.length === queue.items.length) return queue;
  const removedBeforeCount = queue.items.slice(0, queue.currentIndex).filter(shouldRemove).length;
  const currentIndex = queue.currentIndex - removedBeforeCount;
  return { ...queue, items, currentIndex: currentIndex < items.length ? currentIndex : 0 };
}

export function clearUpcomingItems(queue: Queue): Queue {
  return { ...queue, items: queue.items.slice(0, queue.currentIndex + 1) };
}
