import { addEventListener, configure, refresh } from '@react-native-community/netinfo';

import type { NetworkMonitor } from './network-monitor';

export function createNetInfoNetworkMonitor(): NetworkMonitor {
  // The default reachability check requests a third-party URL.
  configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
    refreshState: refresh,
  };
}
