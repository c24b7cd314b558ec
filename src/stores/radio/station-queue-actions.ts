import { createStationReference } from '@/domain/media';
import type { QueueInput } from '@/domain/queue/queue';
import type { Station } from '@/domain/station';
import { saveQueuedStations } from '@/services/queue/queue-repository';
import type { PlayerStore } from '@/stores/player/player-store';
import type { StoreContext } from '@/stores/store-context';

const SINGLE_STATION_ORIGIN = 'Radio';

export interface StationQueueActions {
  /** Replaces the queue with `stations`. `origin` is the title of their list. */
  playStations(stations: readonly Station[], startIndex: number, origin: string): Promise<void>;
  playStationNext(station: Station): Promise<void>;
  addStationToQueue(station: Station): Promise<void>;
}

export function createStationQueueActions(
  { database, toastStore }: StoreContext,
  playerStore: PlayerStore,
): StationQueueActions {
  const { showToast, showError } = toastStore.getState();
  const { playQueue, playNext, addToQueue } = playerStore.getState();

  /** Resolves to null, after showing the error, if `stations` cannot be saved. */
  async function prepareQueueInput(
    stations: readonly Station[],
    origin: string,
  ): Promise<QueueInput | null> {
    try {
      await saveQueuedStations(database, stations);
    } catch (error) {
      showError('The station couldn’t be queued. Check that your phone has free space.', error);
      return null;
    }
    return {
      references: stations.map(({ stationId }) => createStationReference(stationId)),
      origin,
    };
  }

  return {
    async playStations(stations, startIndex, origin) {
      const input = await prepareQueueInput(stations, origin);
      if (input) await playQueue(input, startIndex);
    },

    async playStationNext(station) {
      const input = await prepareQueueInput([station], SINGLE_STATION_ORIGIN);
      if (!input) return;
      await playNext(input);
      showToast(`“${station.name}” plays next`);
    },

    async addStationToQueue(station) {
      const input = await prepareQueueInput([station], SINGLE_STATION_ORIGIN);
      if (!input) return;
      await addToQueue(input);
      showToast(`Added “${station.name}” to the queue`);
    },
  };
}
