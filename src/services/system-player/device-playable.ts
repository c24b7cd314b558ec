import type { Track } from '@/domain/track';
import type { Playable } from '@/services/audio/playable';

import type { SystemPlayer } from './system-player';

/** Lets the engine command the system player, so that only one of the two is ever audible. */
export function createDevicePlayable(systemPlayer: SystemPlayer, track: Track): Playable {
  return {
    openSource: (request) => systemPlayer.openSource(track, request),
    // The listed duration can be an estimate, so an earlier end does not show a damaged file.
    durationSec: null,
    getGain: () => 1,
    bypassesEqualizer: true,
  };
}
