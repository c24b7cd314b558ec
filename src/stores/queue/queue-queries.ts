import compact from 'lodash/compact';

import { createStationReference, type Media } from '@/domain/media';
import type { Queue } from '@/domain/queue/queue';
import { selectMedia, selectTotalDurationMs } from '@/services/queue/queue-repository';
import {
  createLibraryQuery,
  createTrackQueries,
  type LibraryQuery,
} from '@/stores/library/library-queries';
import type { StoreContext } from '@/stores/store-context';

export function getQueuedStationQuery(
  { database }: StoreContext,
  stationId: string,
): LibraryQuery<Media | null> {
  return createLibraryQuery(['station', stationId], () =>
    selectMedia(database, createStationReference(stationId)),
  );
}

export function getUpcomingDurationQuery(
  context: StoreContext,
  queue: Queue,
): LibraryQuery<number> {
  const { items, currentIndex, nextItemId, shuffle } = queue;
  // Every edit that changes the set of upcoming items changes this key. The items are too many to hash.
  const key = ['upcomingDuration', nextItemId, items.length, currentIndex, shuffle];
  const query = createLibraryQuery(key, async () => {
    const trackIds = compact(items.slice(currentIndex + 1).map(({ trackId }) => trackId));
    // The visible rows must not wait for the total of a long queue.
    await createTrackQueries(context).prefetchTracks(trackIds);
    return selectTotalDurationMs(context.database, trackIds);
  });
  return { ...query, gcTime: 0 };
}
