import { createStore, type StoreApi } from 'zustand/vanilla';

import { type AlarmQueueActions, createAlarmQueueActions } from './alarm-queue-actions';
import { createPlaybackController } from './playback-controller';
import type { PlayerDependencies } from './player-dependencies';
import { persistPlayer } from './player-persistence';
import { INITIAL_PLAYER_STATE, type PlayerState, type PlayerStateAccess } from './player-state';
import { createQueueActions, type QueueActions } from './queue-actions';
import { createTransportActions, type TransportActions } from './transport-actions';

export interface PlayerStoreState
  extends PlayerState, TransportActions, QueueActions, AlarmQueueActions {
  /** Called once, at launch. */
  restoreSavedQueue(): Promise<void>;
}

export type PlayerStore = StoreApi<PlayerStoreState>;

export function createPlayerStore(dependencies: PlayerDependencies): PlayerStore {
  const { context, positionStore } = dependencies;
  return createStore<PlayerStoreState>((setState, getState, { subscribe }) => {
    const access: PlayerStateAccess = { getState, setState, subscribe, positionStore };
    const controller = createPlaybackController(dependencies, access);
    const alarmQueueActions = createAlarmQueueActions(controller, access);
    return {
      ...INITIAL_PLAYER_STATE,
      ...createTransportActions(controller, access),
      ...createQueueActions(controller, access, alarmQueueActions),
      ...alarmQueueActions,
      restoreSavedQueue: () => persistPlayer(context, controller, access),
    };
  });
}
