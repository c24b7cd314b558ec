import noop from 'lodash/noop';

import type { Station } from '@/domain/station';
import type { AppServices } from '@/services/app-services';

import { openStream, type StreamServices } from './open-stream';

/** Opens the station in the decoder without starting it. Never rejects. */
export async function isStationReachable(
  services: StreamServices & Pick<AppServices, 'audioOutput'>,
  { streamUrl }: Station,
): Promise<boolean> {
  try {
    const source = await openStream(services, streamUrl, {
      destination: services.audioOutput.createStereoGain(),
      startPositionSec: 0,
      signal: new AbortController().signal,
      onEvent: noop,
    });
    source.close();
    return true;
  } catch {
    return false;
  }
}
