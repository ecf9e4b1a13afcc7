import { registerPushToken, type Notification } from '@/services/api/generated';
import type { NotificationTap, PushGateway } from '@/services/pushGateway';

export interface FakePushGateway extends PushGateway {
  /** What `getDeviceToken` returns. */
  deviceToken: string | null;
  isBackgroundDeliveryStarted: boolean;
  /** Delivers a scripted message to the open app. */
  emitMessage(message: Notification): void;
  /** Taps a system notification. Without a subscriber the tap waits for one, as on a cold start. */
  emitTap(tap: NotificationTap): void;
}

export function createFakePushGateway(): FakePushGateway {
  const messageHandlers = new Set<(message: Notification) => void>();
  const tapHandlers = new Set<(tap: NotificationTap) => void>();
  const pendingTaps: NotificationTap[] = [];

  const gateway: FakePushGateway = {
    deviceToken: null,
    isBackgroundDeliveryStarted: false,
    getDeviceToken: async () => gateway.deviceToken,
    register: (token) => registerPushToken({ token }),
    onMessage(handler) {
      messageHandlers.add(handler);
      return () => void messageHandlers.delete(handler);
    },
    onTap(handler) {
      tapHandlers.add(handler);
      pendingTaps.splice(0).forEach((tap) => handler(tap));
      return () => void tapHandlers.delete(handler);
    },
    async startBackgroundDelivery() {
      gateway.isBackgroundDeliveryStarted = true;
    },
    async clear() {
      gateway.isBackgroundDeliveryStarted = false;
      pendingTaps.splice(0);
    },
    emitMessage: (message) => messageHandlers.forEach((handler) => handler(message)),
    emitTap(tap) {
      if (tapHandlers.size === 0) {
        pendingTaps.push(tap);
      }
      tapHandlers.forEach((handler) => handler(tap));
    },
  };
  return gateway;
}
