import { getInitialPosition, renumberItems } from '@/domain/ordered-list';

import { getCurrentItem, type Queue, type QueueItem } from './queue';

/** Mulberry32. Returns a generator of numbers in [0, 1). */
function createRandomGenerator(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
}

/** Fisher-Yates over the indexes from `startIndex`. lodash's shuffle takes no seed. */
function getShuffledIndexes(itemCount: number, startIndex: number, seed: number): number[] {
  const getRandomNumber = createRandomGenerator(seed);
  const indexes = Array.from({ length: itemCount }, (_, index) => index);
  for (let index = itemCount - 1; index > startIndex; index--) {
    const swapIndex = startIndex + Math.floor(getRandomNumber() * (index - startIndex + 1));
    const swappedValue = indexes[swapIndex]!;
    indexes[swapIndex] = indexes[index]!;
    indexes[index] = swappedValue;
  }
  return indexes;
}

function shuffleFromIndex(queue: Queue, startIndex: number, shuffleSeed: number): Queue {
  const items = getShuffledIndexes(queue.items.length, startIndex, shuffleSeed).map(
    (originalOrder, index): QueueItem => ({
      ...queue.items[originalOrder]!,
      originalOrder,
      position: getInitialPosition(index),
    }),
  );
  return { ...queue, items, shuffle: true, shuffleSeed };
}

export function shuffleUpcomingItems(queue: Queue, shuffleSeed: number): Queue {
  return queue.shuffle ? queue : shuffleFromIndex(queue, queue.currentIndex + 1, shuffleSeed);
}

/** Shuffles a queue that has not started, so that any item can be the first. */
export function shuffleAllItems(queue: Queue, shuffleSeed: number): Queue {
  return { ...shuffleFromIndex(queue, 0, shuffleSeed), currentIndex: 0 };
}

/** Playback continues from the current item's index in the original order. */
export function restoreOriginalOrder(queue: Queue): Queue {
  if (!queue.shuffle) return queue;
  const currentItem = getCurrentItem(queue);
  const sortedItems = queue.items
    .slice()
    .sort(
      (left, right) => left.originalOrder - right.originalOrder || left.position - right.position,
    );
  return {
    ...queue,
    items: renumberItems(sortedItems),
    currentIndex: currentItem ? sortedItems.indexOf(currentItem) : 0,
    shuffle: false,
  };
}
