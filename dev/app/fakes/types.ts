import type { PermissionStatus } from '@/services/permissionStatus';

/** The state of the fake device when the app starts. */
export interface FakeDeviceOptions {
  token?: string;
  isOnline?: boolean;
  notificationPermission?: PermissionStatus;
  cameraPermission?: PermissionStatus;
}
