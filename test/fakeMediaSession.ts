import { createEmitter } from '@/services/async/emitter';
import type { MediaSessionEvent, NowPlaying } from '@/services/media-session/media-session';

/** Records what the lock screen would show. `emitEvent` acts as the system. */
export function createFakeMediaSession() {
  const emitter = createEmitter<MediaSessionEvent>();
  const session = {
    nowPlaying: null as NowPlaying | null,
    updateCount: 0,
    focusRequestCount: 0,
    isMixingEnabled: false,
    setNowPlaying(nowPlaying: NowPlaying | null) {
      session.nowPlaying = nowPlaying;
      session.updateCount++;
    },
    requestAudioFocus() {
      session.focusRequestCount++;
    },
    setMixingEnabled(isEnabled: boolean) {
      session.isMixingEnabled = isEnabled;
    },
    subscribe: emitter.subscribe,
    emitEvent: emitter.emit,
  };
  return session;
}
