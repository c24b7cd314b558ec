import { createTrackInput, getCurrentItem } from '@/domain/queue/queue';
import type { SourceReference } from '@/domain/source-reference';
import { selectPlaylist, selectPlaylistTrackIds } from '@/services/playlists/playlist-repository';
import type { PlayerStore } from '@/stores/player/player-store';
import type { StationStore } from '@/stores/radio/station-store';
import type { StoreContext } from '@/stores/store-context';

const STATION_ORIGIN = 'Sleep timer';
const MISSING_PLAYLIST_MESSAGE = 'The sleep timer is on, but its playlist is empty or was deleted.';

export interface SleepDependencies {
  playerStore: PlayerStore;
  stationStore: StationStore;
}

/** Starts `sourceRef`. A source that is already queued continues from where it is. */
export async function playSleepSource(
  { database, toastStore }: StoreContext,
  { playerStore, stationStore }: SleepDependencies,
  sourceRef: SourceReference | null,
): Promise<void> {
  const player = playerStore.getState();
  const currentItem = getCurrentItem(player);
  if (!sourceRef) return player.play();

  if (sourceRef.kind === 'station') {
    if (currentItem?.stationId === sourceRef.station.stationId) return player.play();
    return stationStore.getState().playStations([sourceRef.station], 0, STATION_ORIGIN);
  }

  const playlist = await selectPlaylist(database, sourceRef.playlistId);
  if (!playlist?.trackCount) return toastStore.getState().showError(MISSING_PLAYLIST_MESSAGE);
  const trackIds = await selectPlaylistTrackIds(database, playlist.id);
  const isQueued =
    currentItem?.origin === playlist.name && trackIds.some((id) => id === currentItem.trackId);
  return isQueued ? player.play() : player.playQueue(createTrackInput(trackIds, playlist.name));
}
