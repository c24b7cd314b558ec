import type { Media, MediaReference } from '@/domain/media';
import type { Queue } from '@/domain/queue/queue';
import type { Database } from '@/services/database/database';
import { selectMedia, selectTotalDurationMs } from '@/services/queue/queue-repository';
import { createLibraryQuery, type LibraryQuery } from '@/stores/library/library-queries';

export function getQueuedMediaQuery(
  database: Database,
  reference: MediaReference,
): LibraryQuery<Media | null> {
  // Under the track's own key, so that a change to the track refreshes it.
  const key =
    reference.trackId === null
      ? ['station', reference.stationId]
      : ['track', reference.trackId, 'media'];
  return createLibraryQuery(key, () => selectMedia(database, reference));
}

export function getUpcomingDurationQuery(database: Database, queue: Queue): LibraryQuery<number> {
  const { items, currentIndex, nextItemId, shuffle } = queue;
  // Every edit that changes the set of upcoming items changes this key. The items are too many to hash.
  const key = ['upcomingDuration', nextItemId, items.length, currentIndex, shuffle];
  const query = createLibraryQuery(key, () =>
    selectTotalDurationMs(database, items.slice(currentIndex + 1)),
  );
  return { ...query, gcTime: 0 };
}
