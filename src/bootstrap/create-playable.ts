import type { Media } from '@/domain/media';
import { PlaybackError } from '@/domain/playback/playback-error';
import { getExactDurationSec } from '@/domain/playback/transition';
import type { Track } from '@/domain/track';
import type { AudioSource, SourceRequest } from '@/services/audio/audio-source';
import type { Playable } from '@/services/audio/playable';
import { openCloudStream } from '@/services/cloud/open-cloud-stream';
import { openStoredTrack } from '@/services/playback/open-stored-track';
import { createDevicePlayable } from '@/services/system-player/device-playable';
import type { NetworkStore } from '@/stores/network/network-store';
import type { StoreContext } from '@/stores/store-context';

/** Returns the function that pairs each kind of media with the source that plays it. */
export function createPlayableFactory(
  context: StoreContext,
  networkStore: NetworkStore,
): (media: Media) => Playable {
  async function openTrack(track: Track, request: SourceRequest): Promise<AudioSource> {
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

  return (media) => {
    if (media.kind === 'station') {
      return {
        openSource: (request) =>
          context.audioSourceFactory.openSource(
            { kind: 'stream', url: media.station.streamUrl },
            request,
          ),
        durationSec: null,
        gain: 1,
        bypassesEqualizer: false,
      };
    }
    if (media.track.source === 'deviceLibrary') {
      return createDevicePlayable(context.systemPlayer, media.track);
    }
    return {
      openSource: (request) => openTrack(media.track, request),
      durationSec: getExactDurationSec(media.track) || null,
      gain: 1,
      bypassesEqualizer: false,
    };
  };
}
