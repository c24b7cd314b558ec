import { isDeviceMedia } from '@/domain/device-library/device-item';
import type { AppStores } from '@/stores/app-stores';
import type { StoreContext } from '@/stores/store-context';

/** Keeps the app and the system player from interrupting or contradicting each other. */
export function connectSystemPlayer(
  { mediaSession, systemPlayer }: StoreContext,
  { playerStore }: AppStores,
): void {
  // The output keeps rendering silence beside the system player. Otherwise iOS would suspend the
  // app in the background, and the queue would not advance.
  playerStore.subscribe(({ currentMedia }, previousState) => {
    const isDeviceTrack = isDeviceMedia(currentMedia);
    if (isDeviceTrack !== isDeviceMedia(previousState.currentMedia)) {
      mediaSession.setMixingEnabled(isDeviceTrack);
    }
  });

  const { play, pause } = playerStore.getState();
  systemPlayer.subscribeToExternalChanges((isPlaying) => (isPlaying ? void play() : pause()));
}
