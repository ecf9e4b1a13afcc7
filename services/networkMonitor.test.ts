import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createDeviceNetworkMonitor } from './networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

it('probes the Minikent server on both platforms', () => {
  createDeviceNetworkMonitor('https://api.minikent.test');

  expect(NetInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: 'https://api.minikent.test/health',
    useNativeReachability: false,
  });
});

it('reads the connection again on return to the foreground', () => {
  createDeviceNetworkMonitor('https://api.minikent.test');
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  emitAppState('background');
  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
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
