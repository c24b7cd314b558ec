import { PlaybackError } from '@/domain/playback/playback-error';
import type { Track } from '@/domain/track';
import { createEmitter } from '@/services/async/emitter';
import type { SourceRequest } from '@/services/audio/audio-source';

import type { createFakeAudioSourceFactory } from './fakeAudioSourceFactory';

/** Plays any track that is not in `missingUris`. getAudibleTitles includes its sources. */
export function createFakeSystemPlayer(factory: ReturnType<typeof createFakeAudioSourceFactory>) {
  const emitter = createEmitter<boolean>();
  const missingUris = new Set<string>();
  return {
    missingUris,
    async openSource({ uri, title, durationMs }: Track, request: SourceRequest) {
      if (missingUris.has(uri)) throw new PlaybackError('missing', `No item at uri "${uri}"`);
      return factory.openFakeSource({ title, durationMs }, request);
    },
    subscribeToExternalChanges: emitter.subscribe,
    emitExternalChange: emitter.emit,
  };
}
