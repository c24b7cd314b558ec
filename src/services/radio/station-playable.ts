import type { Station } from '@/domain/station';
import type { Playable } from '@/services/audio/playable';

import type { StreamServices } from './open-stream';
import { StationSource } from './station-source';

const STATION_RETRY_COUNT = 2;

export function createStationPlayable(
  services: StreamServices,
  { streamUrl }: Station,
  { shouldRetry }: { shouldRetry: boolean },
): Playable {
  const options = { streamUrl, maxRetryCount: shouldRetry ? STATION_RETRY_COUNT : 0 };
  return {
    openSource: async (request) => new StationSource(services, options, request),
    durationSec: null,
    getGain: () => 1,
    bypassesEqualizer: false,
  };
}
