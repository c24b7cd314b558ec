import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StoreContext } from '@/stores/store-context';

export interface NetworkState {
  isOnline: boolean;
}

export type NetworkStore = StoreApi<NetworkState>;

export function createNetworkStore({ networkMonitor }: StoreContext): NetworkStore {
  const store = createStore<NetworkState>(() => ({ isOnline: true }));
  networkMonitor.subscribe((isOnline) => store.setState({ isOnline }));
  return store;
}
