import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';

import { toPermissionStatus, type PermissionStatus } from './permissionStatus';

export interface NotificationPermission {
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
}

export const deviceNotificationPermission: NotificationPermission = {
  getStatus: async () => toPermissionStatus(await getPermissionsAsync()),
  request: async () => toPermissionStatus(await requestPermissionsAsync()),
};
