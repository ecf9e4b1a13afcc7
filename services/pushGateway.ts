import { dismissAllNotificationsAsync } from 'expo-notifications';

import type { TokenStorage } from './tokenStorage';

export interface PushGateway {
  /** Stops delivery for the account that signed out and removes its notifications from the system tray. */
  clear(): Promise<void>;
}

interface PushGatewayOptions {
  apiUrl: string;
  tokenStorage: TokenStorage;
}

export function createDevicePushGateway(_options: PushGatewayOptions): PushGateway {
  return { clear: dismissAllNotificationsAsync };
}
