import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { Media } from '@/domain/media';
import { createLyricsQuery, type TrackLyrics } from '@/stores/lyrics/lyrics-query';

import { useServices } from './use-app';

/** Keeps the previous track's result while it loads, so that the artwork does not flash between two. */
export function useLyrics(media: Media | null): TrackLyrics | null {
  const query = createLyricsQuery(useServices(), media?.kind === 'track' ? media.track.id : null);
  return useQuery({ ...query, placeholderData: keepPreviousData }).data ?? null;
}
