import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on every change. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export function createDeviceNetworkMonitor(apiUrl: string): NetworkMonitor {
  // By default iOS probes a Google host and Android trusts the system. `configure` drops existing listeners.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, useNativeReachability: false });

  // iOS reports no change that happens in the background, and a probe that was suspended there counts as failed.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      void NetInfo.refresh();
    }
  });

  return {
    // Both fields are null until they are known, which does not mean offline.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false && state.isInternetReachable !== false)),
  };
}
