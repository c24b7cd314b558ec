import type { Unsubscribe } from '@/services/async/emitter';

export interface AppLifecycle {
  isForeground(): boolean;
  /** Calls `listener` each time the app returns to the foreground. */
  subscribeToForeground(listener: () => void): Unsubscribe;
}
