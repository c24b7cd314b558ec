import noop from 'lodash/noop';

import { MINUTE_MS } from '@/domain/clock/durations';
import { refreshStationSource } from '@/domain/source-reference';
import type { Station } from '@/domain/station';
import type { CancelDeadline } from '@/services/scheduler/scheduler';
import type { AppStores } from '@/stores/app-stores';
import { isAlarmQueue, type PlayerState } from '@/stores/player/player-state';
import type { StoreContext } from '@/stores/store-context';

const RESUME_WINDOW_MS = 5 * MINUTE_MS;

function getCurrentStation({ currentMedia }: PlayerState): Station | null {
  return currentMedia?.kind === 'station' ? currentMedia.station : null;
}

/** A station counts as played once it is audible, so that a dead one is not offered again. */
function connectRecentStations({ playerStore, stationStore }: AppStores): void {
  playerStore.subscribe((state, previousState) => {
    const station = getCurrentStation(state);
    const hasStarted = state.status === 'playing' && previousState.status !== 'playing';
    if (station && hasStarted) stationStore.getState().recordPlayback(station);
  });
}

/** The alarm and the sleep timer hold a copy of their station, which must follow an edit. */
function connectStationEdits({ alarmStore, sleepStore, stationStore }: AppStores): void {
  stationStore.subscribe(({ favourites }, previousState) => {
    if (favourites === previousState.favourites) return;
    const alarm = alarmStore.getState();
    const timer = sleepStore.getState();
    alarm.updateSound({ sourceRef: refreshStationSource(alarm.sourceRef, favourites) });
    timer.updateSettings({ sourceRef: refreshStationSource(timer.sourceRef, favourites) });
  });
}

/** The alarm's station is excluded, because the alarm falls back to another source. */
function hasLostStation(state: PlayerState): boolean {
  const hasNetworkFailure = state.status === 'error' && state.failure?.reason === 'network';
  return hasNetworkFailure && getCurrentStation(state) !== null && !isAlarmQueue(state);
}

/** Plays a failed station again if the network returns soon. Any command to the player cancels that. */
function connectStationResume(
  { scheduler }: StoreContext,
  { networkStore, playerStore }: AppStores,
): void {
  let resumeDeadlineMs = 0;
  let cancelKeepAlive: CancelDeadline | null = null;
  let hasReconnectedWhileLoading = false;

  function resumeStation(): void {
    const state = playerStore.getState();
    if (hasLostStation(state) && scheduler.getCurrentTimeMs() <= resumeDeadlineMs)
      void state.play();
  }

  playerStore.subscribe((state, previousState) => {
    if (state.status === previousState.status) return;
    cancelKeepAlive?.();
    if (hasLostStation(state)) {
      resumeDeadlineMs = scheduler.getCurrentTimeMs() + RESUME_WINDOW_MS;
      // A pending deadline keeps the audio session, and so the app, running with the screen off.
      cancelKeepAlive = scheduler.scheduleDeadline(resumeDeadlineMs, noop);
      // The last retry may have started before the network returned.
      if (hasReconnectedWhileLoading) queueMicrotask(resumeStation);
    }
    hasReconnectedWhileLoading = false;
  });

  networkStore.subscribe(({ isOnline }, previousState) => {
    if (!isOnline || previousState.isOnline) return;
    if (playerStore.getState().status === 'loading') hasReconnectedWhileLoading = true;
    else resumeStation();
  });
}

export function connectRadio(context: StoreContext, stores: AppStores): void {
  connectRecentStations(stores);
  connectStationEdits(stores);
  connectStationResume(context, stores);
}
