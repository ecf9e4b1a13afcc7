import {
  AndroidImportance,
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Linking } from 'react-native';

import { i18n } from './i18n';
import { toPermissionStatus, type PermissionStatus } from './permissionStatus';

export const MESSAGE_CHANNEL_ID = 'messages';

export interface NotificationPermission {
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

/** Creates the Android channel of inbox messages, or renames it to the current language. It does nothing on iOS. */
export async function updateMessageChannel(): Promise<void> {
  await setNotificationChannelAsync(MESSAGE_CHANNEL_ID, {
    name: i18n.t('inbox.channelName'),
    importance: AndroidImportance.DEFAULT,
  });
}

export const deviceNotificationPermission: NotificationPermission = {
  getStatus: async () => toPermissionStatus(await getPermissionsAsync()),
  async request() {
    // Android 13 shows the prompt only once a channel exists.
    await updateMessageChannel();
    return toPermissionStatus(await requestPermissionsAsync());
  },
  openSettings: () => Linking.openSettings(),
};
