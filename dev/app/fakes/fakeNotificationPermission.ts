import type { NotificationPermission } from '@/services/notificationPermission';
import type { PermissionStatus } from '@/services/permissionStatus';

export interface FakeNotificationPermission extends NotificationPermission {
  settingsOpenCount: number;
  /** Changes the permission as the system settings would. */
  setStatus(status: PermissionStatus): void;
}

/** The user accepts the system prompt. */
export function createFakeNotificationPermission(initialStatus: PermissionStatus): FakeNotificationPermission {
  let currentStatus = initialStatus;
  const permission: FakeNotificationPermission = {
    settingsOpenCount: 0,
    getStatus: async () => currentStatus,
    async request() {
      currentStatus = currentStatus === 'denied' ? 'denied' : 'granted';
      return currentStatus;
    },
    async openSettings() {
      permission.settingsOpenCount += 1;
    },
    setStatus(status) {
      currentStatus = status;
    },
  };
  return permission;
}
