import type { Unsubscribe } from '@/services/async/emitter';

export interface NetworkMonitor {
  /** Calls `listener` with the current state as soon as it is known, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
  /** Asks the system again, and notifies the listeners. */
  refreshState(): Promise<unknown>;
}
