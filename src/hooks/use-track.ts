import { useQuery } from '@tanstack/react-query';

import type { Track } from '@/domain/track';

import { useStores } from './use-app';
import { useDeviceTrackDetails } from './use-device-track-details';

/** Returns null while the track loads, and if it does not exist. */
export function useTrack(trackId: string): Track | null {
  const track = useQuery(useStores().libraryQueries.getTrack(trackId)).data ?? null;
  useDeviceTrackDetails(track);
  return track;
}
