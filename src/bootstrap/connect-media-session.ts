import { shallow } from 'zustand/vanilla/shallow';

import type { MediaSessionEvent, NowPlaying } from '@/services/media-session/media-session';
import type { AppStores } from '@/stores/app-stores';
import { isPlaybackActive } from '@/stores/player/player-state';
import type { StoreContext } from '@/stores/store-context';

import { describeNowPlaying } from './describe-now-playing';

/** The system advances the position by itself, so only a larger step than this is reported. */
const POSITION_STEP_THRESHOLD_MS = 1000;

function applyCommand({ alarmStore, playerStore }: AppStores, event: MediaSessionEvent): void {
  const { ringing, snoozeAlarm } = alarmStore.getState();
  const player = playerStore.getState();
  switch (event.type) {
    case 'play':
      return void player.play();
    case 'pause':
    case 'stop':
      return ringing ? snoozeAlarm() : player.pause();
    case 'skipToNext':
      return void player.skipToNext();
    case 'skipToPrevious':
      return void player.skipToPrevious();
    case 'seek':
      return player.seekTo(event.positionMs);
    default:
      return;
  }
}

/** Shows the player and the alarm on the lock screen, and applies the commands from there. */
export function connectMediaSession(context: StoreContext, stores: AppStores): void {
  const { mediaSession } = context;
  const { alarmStore, playerStore, positionStore } = stores;
  // False for a restored queue that has not played yet, and after the listener's Stop.
  let isPlayerVisible = false;
  let shownNowPlaying: NowPlaying | null = null;

  function updateNowPlaying({ isForced = false } = {}): void {
    const nowPlaying = describeNowPlaying(context, stores, isPlayerVisible);
    if (!isForced && shallow(nowPlaying, shownNowPlaying)) return;
    shownNowPlaying = nowPlaying;
    mediaSession.setNowPlaying(nowPlaying);
  }

  playerStore.subscribe((state, previousState) => {
    if (isPlaybackActive(state) && !isPlaybackActive(previousState)) {
      isPlayerVisible = true;
      mediaSession.requestAudioFocus();
    }
    // The system's position has kept advancing while the source was loading.
    updateNowPlaying({
      isForced: state.status === 'playing' && previousState.status === 'loading',
    });
  });
  positionStore.subscribe(({ positionMs }, previous) => {
    if (Math.abs(positionMs - previous.positionMs) > POSITION_STEP_THRESHOLD_MS) updateNowPlaying();
  });
  alarmStore.subscribe(({ ringing }, previousState) => {
    // The built-in tone plays outside the player.
    if (ringing && !previousState.ringing) mediaSession.requestAudioFocus();
    updateNowPlaying();
  });
  mediaSession.subscribe((event) => {
    applyCommand(stores, event);
    if (event.type !== 'stop') return;
    isPlayerVisible = false;
    // A pending alarm's notification returns after it was dismissed.
    updateNowPlaying({ isForced: true });
  });
}
