import { addEventListener } from '@react-native-community/netinfo';

import { createNetInfoNetworkMonitor } from '@/services/network/netinfo-network-monitor';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  [{ type: 'wifi', isConnected: true }, true],
  [{ type: 'none', isConnected: false }, false],
  [{ type: 'unknown', isConnected: false }, true],
])('the state %j has isOnline %s', (state, isOnline) => {
  const listener = jest.fn();
  createNetInfoNetworkMonitor().subscribe(listener);
  const [emitState] = addEventListener.mock.lastCall;

  emitState(state);

  expect(listener).toHaveBeenLastCalledWith(isOnline);
});
