import NetInfo from '@react-native-community/netinfo';

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on every change. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export function createDeviceNetworkMonitor(apiUrl: string): NetworkMonitor {
  // By default iOS probes a Google host and Android trusts the system. `configure` drops existing listeners.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, useNativeReachability: false });

  return {
    // Both fields are null until they are known, which does not mean offline.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false && state.isInternetReachable !== false)),
  };
}
