import { useEffect } from 'react';

import type { Track } from '@/domain/track';

import { useStores } from './use-app';

/** Reads the tags and artwork of a Device Library track while it is on screen. */
export function useDeviceTrackDetails(track: Track | null): void {
  const { readShownTrack } = useStores().deviceLibraryStore.getState();
  const trackId = track?.source === 'deviceLibrary' ? track.id : null;
  useEffect(() => {
    if (trackId === null) return;
    const abortController = new AbortController();
    void readShownTrack(trackId, abortController.signal);
    return () => abortController.abort();
  }, [readShownTrack, trackId]);
}
