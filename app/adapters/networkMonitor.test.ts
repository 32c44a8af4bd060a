import {
  addEventListener,
  configure,
  type NetInfoState,
} from '@react-native-community/netinfo';

import { createNetworkMonitor } from './networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('turns off the reachability requests', () => {
  createNetworkMonitor();

  const [configuration] = jest.mocked(configure).mock.calls[0];
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});

it.each([
  [true, true],
  [false, false],
  [null, false],
])('reports isConnected %s as isOnline %s', (isConnected, isOnline) => {
  const listener = jest.fn();
  createNetworkMonitor().onConnectivityChange(listener);
  const [emitState] = jest.mocked(addEventListener).mock.calls[0];

  emitState({ isConnected, isInternetReachable: false } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(isOnline);
});
