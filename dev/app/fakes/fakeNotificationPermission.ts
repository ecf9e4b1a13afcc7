import type { NotificationPermission } from '@/services/notificationPermission';
import type { PermissionStatus } from '@/services/permissionStatus';

export interface FakeNotificationPermission extends NotificationPermission {
  /** Changes the permission as the system settings would. */
  setStatus(status: PermissionStatus): void;
}

/** The user accepts the system prompt. */
export function createFakeNotificationPermission(initialStatus: PermissionStatus): FakeNotificationPermission {
  let currentStatus = initialStatus;
  return {
    getStatus: async () => currentStatus,
    async request() {
      currentStatus = currentStatus === 'denied' ? 'denied' : 'granted';
      return currentStatus;
    },
    setStatus(status) {
      currentStatus = status;
    },
  };
}
