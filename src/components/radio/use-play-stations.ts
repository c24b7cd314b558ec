import { router } from 'expo-router';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import { getCurrentItem } from '@/domain/queue/queue';
import type { Station } from '@/domain/station';
import { useStores } from '@/hooks/use-app';
import { isPlaybackActive } from '@/stores/player/player-state';

/** Returns the tap handler of a list. The station that is playing opens Now Playing instead of reconnecting. */
export function usePlayStations(
  stations: readonly Station[],
  origin: string,
): (index: number) => void {
  const { playerStore, stationStore } = useStores();
  return useCallback(
    (index) => {
      Keyboard.dismiss();
      const player = playerStore.getState();
      const isCurrent = getCurrentItem(player)?.stationId === stations[index]?.stationId;
      if (isCurrent && isPlaybackActive(player)) router.navigate('/player');
      else void stationStore.getState().playStations(stations, index, origin);
    },
    [playerStore, stationStore, stations, origin],
  );
}
