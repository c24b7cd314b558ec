import { createStore, type StoreApi } from 'zustand/vanilla';

import { MINUTE_MS } from '@/domain/clock/durations';
import {
  DEFAULT_SLEEP_TIMER,
  type SleepSettings,
  type SleepTimer,
  sleepTimerSchema,
} from '@/domain/sleep/sleep-timer';
import type { SourceReference } from '@/domain/source-reference';
import { persistStore } from '@/stores/persist-store';
import type { StoreContext } from '@/stores/store-context';

import { playSleepSource, type SleepDependencies } from './play-sleep-source';
import { startSleepCountdown } from './sleep-countdown';

export interface SleepState extends SleepTimer {
  /** A new `durationMin` or `sourceRef` applies from the next start. */
  updateSettings(changes: Partial<SleepSettings>): void;
  /** A running timer switches to the source at once. */
  selectSource(sourceRef: SourceReference | null): Promise<void>;
  /** Starts or restarts the countdown, and plays the source. */
  startTimer(): Promise<void>;
  /** Playback continues at full volume. */
  cancelTimer(): void;
  /** Starts or cancels the timer, and says which in a toast. */
  toggleTimer(): Promise<void>;
}

export type SleepStore = StoreApi<SleepState>;

export async function createSleepStore(
  context: StoreContext,
  dependencies: SleepDependencies,
): Promise<SleepStore> {
  const { scheduler } = context;
  const { playerStore } = dependencies;
  const { showToast, showError } = context.toastStore.getState();

  function playSource(sourceRef: SourceReference | null): Promise<void> {
    return playSleepSource(context, dependencies, sourceRef).catch((error: unknown) =>
      showError('The sleep timer is on, but its playlist couldn’t be read.', error),
    );
  }

  const store = createStore<SleepState>((set, get) => ({
    ...DEFAULT_SLEEP_TIMER,
    updateSettings: (changes) => set(changes),
    async selectSource(sourceRef) {
      set({ sourceRef });
      if (get().enabled) await playSource(sourceRef);
    },
    startTimer() {
      set({ enabled: true, endsAt: scheduler.getCurrentTimeMs() + get().durationMin * MINUTE_MS });
      return playSource(get().sourceRef);
    },
    cancelTimer: () => set({ enabled: false, endsAt: null }),
    async toggleTimer() {
      const { enabled, durationMin, startTimer, cancelTimer } = get();
      showToast(enabled ? 'Sleep timer off' : `Sleep timer on for ${durationMin} min`);
      if (enabled) cancelTimer();
      else await startTimer();
    },
  }));
  await persistStore(context, store, {
    key: 'sleepTimer',
    version: 1,
    schema: sleepTimerSchema,
    label: 'sleep timer',
  });

  const { endsAt, cancelTimer } = store.getState();
  if (endsAt !== null && endsAt <= scheduler.getCurrentTimeMs()) cancelTimer();
  startSleepCountdown(context, store, playerStore, () => {
    playerStore.getState().pause();
    cancelTimer();
  });
  return store;
}
