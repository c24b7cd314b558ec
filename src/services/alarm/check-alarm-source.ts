import {
  checkFallback,
  checkPlaylist,
  checkStation,
  type ReadinessCheck,
} from '@/domain/alarm/readiness';
import type { SourceReference } from '@/domain/source-reference';
import type { AppServices } from '@/services/app-services';
import { isStationReachable } from '@/services/radio/station-reachability';

import { selectAlarmPlaylist, selectFallbackPlaylist } from './alarm-playlists';

/** Reports what the alarm would play if it rang now. A station is opened with the real decoder. */
export async function checkAlarmSource(
  services: AppServices,
  sourceRef: SourceReference | null,
  isOnline: boolean,
): Promise<ReadinessCheck[]> {
  const { database } = services;
  if (!sourceRef) return [];
  if (sourceRef.kind === 'playlist') {
    return [checkPlaylist(await selectAlarmPlaylist(database, sourceRef.playlistId, isOnline))];
  }
  const fallbackCheck = checkFallback(await selectFallbackPlaylist(database, isOnline));
  if (!isOnline) return [checkStation('offline'), fallbackCheck];
  const isReachable = await isStationReachable(services, sourceRef.station);
  return [checkStation(isReachable ? 'reachable' : 'unreachable'), fallbackCheck];
}
