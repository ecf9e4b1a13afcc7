import type { PushGateway } from '@/services/pushGateway';

export interface FakePushGateway extends PushGateway {
  shownNotifications: unknown[];
}

export function createFakePushGateway(): FakePushGateway {
  const shownNotifications: unknown[] = [];
  return { shownNotifications, clear: async () => void shownNotifications.splice(0) };
}
