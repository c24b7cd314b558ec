import type { Lyrics } from '@/domain/lyrics/lyrics';
import { selectLyrics } from '@/services/lyrics/lyrics-repository';
import { createLibraryQuery, type LibraryQuery } from '@/stores/library/library-queries';
import type { StoreContext } from '@/stores/store-context';

export type TrackLyrics = Lyrics & { trackId: string };

export function createLyricsQuery(
  { database }: StoreContext,
  trackId: string | null,
): LibraryQuery<TrackLyrics | null> {
  return createLibraryQuery(['lyrics', trackId], async () => {
    if (trackId === null) return null;
    const lyrics = await selectLyrics(database, trackId);
    return lyrics && { ...lyrics, trackId };
  });
}
