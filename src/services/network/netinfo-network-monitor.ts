import {
  addEventListener,
  configure,
  NetInfoStateType,
  refresh,
} from '@react-native-community/netinfo';

import type { NetworkMonitor } from './network-monitor';

export function createNetInfoNetworkMonitor(): NetworkMonitor {
  // The default reachability check requests a third-party URL.
  configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is also false for the type `unknown`, which Android reports at launch and for
    // a transport that netinfo does not list, such as USB.
    subscribe: (listener) =>
      addEventListener(({ type }) => listener(type !== NetInfoStateType.none)),
    refreshState: refresh,
  };
}
