import NetInfo from '@react-native-community/netinfo';

import { createDeviceNetworkMonitor } from './networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

it('probes the Minikent server on both platforms', () => {
  createDeviceNetworkMonitor('https://api.minikent.test');

  expect(NetInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: 'https://api.minikent.test/health',
    useNativeReachability: false,
  });
});

it.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reports %j as online: %s', (state, expectedIsOnline) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation((emitState) => emitState(state));

  createDeviceNetworkMonitor('https://api.minikent.test').subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});
