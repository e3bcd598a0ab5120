import NetInfo from '@react-native-community/netinfo';

import { networkMonitor } from './network-monitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
  addEventListener: jest.fn(),
}));

it('disables the third-party reachability probe', () => {
  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});

it.each([
  [false, true],
  [true, false],
  [null, false],
])('with isConnected %s, reports isOffline %s', async (isConnected, isOffline) => {
  jest.mocked(NetInfo.refresh).mockResolvedValue({ isConnected, isInternetReachable: false });

  expect(await networkMonitor.isOffline()).toBe(isOffline);
});

it.each([
  [['wifi', 'wifi'], 0],
  [['wifi', 'none'], 0],
  [['wifi', 'none', 'wifi'], 1],
  [['wifi', 'cellular'], 1],
])('after the connection types %j, reports %d reconnections', (types, expectedCount) => {
  const listener = jest.fn();
  networkMonitor.subscribeToReconnect(listener);
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;

  for (const type of types) emitState({ type, isConnected: type !== 'none' });

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
