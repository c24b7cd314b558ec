import * as fc from 'fast-check';
import countBy from 'lodash/countBy';
import difference from 'lodash/difference';
import sortBy from 'lodash/sortBy';
import times from 'lodash/times';
import uniq from 'lodash/uniq';

import { getListChanges } from '@/domain/ordered-list';
import { createTrackInput, EMPTY_QUEUE, getCurrentItem, replaceQueue } from '@/domain/queue/queue';
import {
  appendToQueue,
  insertAfterCurrent,
  moveQueueItem,
  removeQueueItems,
} from '@/domain/queue/queue-edits';
import {
  restoreOriginalOrder,
  shuffleAllItems,
  shuffleUpcomingItems,
} from '@/domain/queue/shuffle';

fc.configureGlobal({ seed: 1, numRuns: 200 });

const TRACK_X = createTrackInput(['X'], 'Music');

function createQueue(itemCount, currentIndex = 0) {
  return replaceQueue(
    EMPTY_QUEUE,
    createTrackInput(times(itemCount, String), 'Music'),
    currentIndex,
  );
}

function getItemIds(queue) {
  return queue.items.map(({ id }) => id);
}

// None of these edits removes the current item.
const editArbitrary = fc.oneof(
  fc.constant((queue) => insertAfterCurrent(queue, TRACK_X)),
  fc.constant((queue) => appendToQueue(queue, TRACK_X)),
  fc.constant(restoreOriginalOrder),
  fc.nat().map((seed) => (queue) => shuffleUpcomingItems(queue, seed)),
  fc.tuple(fc.nat(20), fc.nat(20)).map((indexes) => (queue) => moveQueueItem(queue, ...indexes)),
  fc
    .nat(20)
    .map(
      (id) => (queue) =>
        removeQueueItems(queue, (item) => item.id === id && item !== getCurrentItem(queue)),
    ),
);

const queueArbitrary = fc
  .tuple(fc.integer({ min: 1, max: 20 }), fc.nat(), fc.array(editArbitrary, { maxLength: 30 }))
  .map(([itemCount, index, edits]) =>
    edits.reduce((queue, applyEdit) => applyEdit(queue), createQueue(itemCount, index % itemCount)),
  );

const unshuffledQueueArbitrary = queueArbitrary.map(restoreOriginalOrder);

test('no edit changes the current item', () => {
  fc.assert(
    fc.property(queueArbitrary, editArbitrary, (queue, applyEdit) => {
      expect(getCurrentItem(applyEdit(queue)).id).toBe(getCurrentItem(queue).id);
    }),
  );
});

test('item ids stay unique', () => {
  fc.assert(
    fc.property(queueArbitrary, (queue) => {
      expect(getItemIds(queue)).toEqual(uniq(getItemIds(queue)));
    }),
  );
});

test('applying the list changes to the previous items gives the new items', () => {
  fc.assert(
    fc.property(queueArbitrary, editArbitrary, (queue, applyEdit) => {
      const { items } = applyEdit(queue);

      const { removedItems, addedItems } = getListChanges(queue.items, items);

      expect(sortBy([...difference(queue.items, removedItems), ...addedItems], 'position')).toEqual(
        items,
      );
    }),
  );
});

test('positions stay distinct when insertions use up a gap', () => {
  const queue = times(40).reduce((current) => insertAfterCurrent(current, TRACK_X), createQueue(2));

  const positions = queue.items.map(({ position }) => position);
  expect(positions).toEqual(sortBy(uniq(positions)));
});

test('a move rewrites one row', () => {
  const queue = createQueue(1000);

  expect(getListChanges(queue.items, moveQueueItem(queue, 999, 1).items).addedItems).toHaveLength(
    1,
  );
});

test('shuffle leaves the items up to the current one in order', () => {
  fc.assert(
    fc.property(unshuffledQueueArbitrary, fc.nat(), (queue, seed) => {
      const playedCount = queue.currentIndex + 1;

      expect(getItemIds(shuffleUpcomingItems(queue, seed)).slice(0, playedCount)).toEqual(
        getItemIds(queue).slice(0, playedCount),
      );
    }),
  );
});

test('turning shuffle off restores the order', () => {
  fc.assert(
    fc.property(unshuffledQueueArbitrary, fc.nat(), (queue, seed) => {
      expect(getItemIds(restoreOriginalOrder(shuffleUpcomingItems(queue, seed)))).toEqual(
        getItemIds(queue),
      );
    }),
  );
});

test('"Play next" plays next, under shuffle too', () => {
  fc.assert(
    fc.property(queueArbitrary, (queue) => {
      const { items, currentIndex } = insertAfterCurrent(queue, TRACK_X);

      expect(items[currentIndex + 1].id).toBe(queue.nextItemId);
    }),
  );
});

test('an item added to a shuffled queue stays last when shuffle is turned off', () => {
  const queue = appendToQueue(shuffleUpcomingItems(createQueue(10), 7), TRACK_X);

  expect(restoreOriginalOrder(queue).items.at(-1).trackId).toBe('X');
});

test('the same seed gives the same order', () => {
  expect(shuffleAllItems(createQueue(50), 42)).toEqual(shuffleAllItems(createQueue(50), 42));
});

test('shuffle-play gives each of the six orders of three tracks about equally often', () => {
  const orders = times(6000, (seed) => getItemIds(shuffleAllItems(createQueue(3), seed)).join());

  const counts = Object.values(countBy(orders));
  expect(counts).toHaveLength(6);
  expect(Math.min(...counts)).toBeGreaterThan(900);
});
