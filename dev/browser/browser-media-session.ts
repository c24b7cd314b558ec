import noop from 'lodash/noop';

import type { MediaSession } from '@/services/media-session/media-session';

/** The preview has no lock screen, calls or audio focus. */
export const browserMediaSession: MediaSession = {
  setNowPlaying: noop,
  requestAudioFocus: noop,
  setMixingEnabled: noop,
  subscribe: () => noop,
};
