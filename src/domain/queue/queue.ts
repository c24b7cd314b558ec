import { createTrackReference, type MediaReference } from '@/domain/media';
import { getInitialPosition, type PositionedItem } from '@/domain/ordered-list';

export type RepeatMode = 'off' | 'all' | 'one';

export type QueueItem = MediaReference &
  PositionedItem & {
    /** Distinguishes two items that play the same track. */
    id: number;
    /** The order to restore when shuffle is turned off. Ties keep their play order. */
    originalOrder: number;
    /** Title of the list that the item was queued from. */
    origin: string;
  };

export interface Queue {
  /** In play order. */
  items: readonly QueueItem[];
  /** 0 when the queue is empty. */
  currentIndex: number;
  shuffle: boolean;
  shuffleSeed: number;
  nextItemId: number;
}

/** Media to queue, with the title of the list that it comes from. */
export interface QueueInput {
  references: readonly MediaReference[];
  origin: string;
}

export const EMPTY_QUEUE: Queue = {
  items: [],
  currentIndex: 0,
  shuffle: false,
  shuffleSeed: 0,
  nextItemId: 1,
};

export function createQueueItems(input: QueueInput, firstId: number): QueueItem[] {
  return input.references.map((reference, index) => ({
    id: firstId + index,
    position: getInitialPosition(index),
    originalOrder: index,
    origin: input.origin,
    ...reference,
  }));
}

/** Returns an unshuffled queue of `input`, whose item ids do not repeat those of `queue`. */
export function replaceQueue(queue: Queue, input: QueueInput, startIndex: number): Queue {
  return {
    ...EMPTY_QUEUE,
    items: createQueueItems(input, queue.nextItemId),
    currentIndex: startIndex,
    nextItemId: queue.nextItemId + input.references.length,
  };
}

export function getCurrentItem(queue: Queue): QueueItem | undefined {
  return queue.items[queue.currentIndex];
}

/** The index that a skip forward plays, or null at the end of the queue. */
export function getNextIndex(queue: Queue, repeat: RepeatMode): number | null {
  if (queue.currentIndex + 1 < queue.items.length) return queue.currentIndex + 1;
  return repeat === 'off' || queue.items.length === 0 ? null : 0;
}

/** The index that a skip back plays, or null at the start of the queue. */
export function getPreviousIndex(queue: Queue, repeat: RepeatMode): number | null {
  if (queue.currentIndex > 0) return queue.currentIndex - 1;
  return repeat === 'off' || queue.items.length === 0 ? null : queue.items.length - 1;
}

/** The index that plays when the current item ends by itself. */
export function getAutoAdvanceIndex(queue: Queue, repeat: RepeatMode): number | null {
  return repeat === 'one' ? queue.currentIndex : getNextIndex(queue, repeat);
}

export function createTrackInput(trackIds: readonly string[], origin: string): QueueInput {
  return { references: trackIds.map(createTrackReference), origin };
}
