import { PlaybackError } from '@/domain/playback/playback-error';

import type { AudioSourceFactory } from './audio-source';

/** A decoder gives no reason when it fails to open, so its rejection counts against the data. */
export function addDecodeErrors(decoderFactory: AudioSourceFactory): AudioSourceFactory {
  return {
    openSource: (location, request) =>
      decoderFactory.openSource(location, request).catch((cause: unknown) => {
        if (cause instanceof PlaybackError) throw cause;
        throw new PlaybackError('decode', `The decoder rejected the ${location.kind}`, { cause });
      }),
  };
}
