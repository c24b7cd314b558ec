import { PlaybackError } from '@/domain/playback/playback-error';
import { getReplayGainFactor } from '@/domain/playback/replay-gain';
import { getSegment } from '@/domain/playback/segment';
import { getExactDurationSec } from '@/domain/playback/transition';
import type { Track } from '@/domain/track';
import type { AudioSource, SourceRequest } from '@/services/audio/audio-source';
import { openCloudStream } from '@/services/cloud/open-cloud-stream';
import { openStoredTrack } from '@/services/playback/open-stored-track';
import { openSegmentSource } from '@/services/playback/segment-source';
import { createStationPlayable } from '@/services/radio/station-playable';
import { createDevicePlayable } from '@/services/system-player/device-playable';
import type { AppStores } from '@/stores/app-stores';
import type { PlayerDependencies } from '@/stores/player/player-dependencies';
import type { StoreContext } from '@/stores/store-context';

/** Returns the function that pairs each kind of media with the source that plays it. */
export function createPlayableFactory(
  context: StoreContext,
  { networkStore, settingsStore }: Pick<AppStores, 'networkStore' | 'settingsStore'>,
): PlayerDependencies['createPlayable'] {
  async function openFile(track: Track, request: SourceRequest): Promise<AudioSource> {
    switch (track.source) {
      case 'local':
        return openStoredTrack(context, track, request);
      case 'cloud':
        if (track.downloaded) return openStoredTrack(context, track, request);
        return openCloudStream(context, track, request, networkStore.getState());
      default:
        throw new PlaybackError('disabled', `track.source "${track.source}" cannot be played`);
    }
  }

  function openTrack(track: Track, request: SourceRequest): Promise<AudioSource> {
    const segment = getSegment(track);
    if (!segment) return openFile(track, request);
    return openSegmentSource(context.audioGraph, segment, request, (imageRequest) =>
      openFile(track, imageRequest),
    );
  }

  return (media, options) => {
    if (media.kind === 'station') return createStationPlayable(context, media.station, options);
    if (media.track.source === 'deviceLibrary') {
      return createDevicePlayable(context.systemPlayer, media.track);
    }
    return {
      openSource: (request) => openTrack(media.track, request),
      durationSec: getExactDurationSec(media.track) || null,
      getGain: () => getReplayGainFactor(media.track, settingsStore.getState().replayGainMode),
      bypassesEqualizer: false,
    };
  };
}
