import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import { isAlertEnabled } from '@/helpers/inbox/isAlertEnabled';

import { getMe, registerPushToken, type Notification } from './api/generated';
import { createInboxCheck, createRequestOptions } from './inboxCheck';
import type { LiveUpdateStream } from './liveUpdateStream';
import { MESSAGE_CHANNEL_ID, updateMessageChannel } from './notificationPermission';
import type { TokenStorage } from './tokenStorage';

const INBOX_TASK_NAME = 'check-inbox';

/** The shortest interval that the systems accept. They treat it as a lower bound. */
const INBOX_CHECK_INTERVAL_MINUTES = 15;

export interface NotificationTap {
  /** An app path, such as `events/<id>`. */
  link: string;
  /** Absent for a plan reminder, which the phone schedules by itself. */
  notificationId?: string;
}

export interface PushGateway {
  /** Null when the device cannot provide one, as on Android without Firebase. */
  getDeviceToken(): Promise<string | null>;
  /** Attaches the device token to the account that is signed in. */
  register(token: string): Promise<void>;
  /** Calls `handler` once for each message that arrives while the app is open. */
  onMessage(handler: (message: Notification) => void): () => void;
  /** Calls `handler` for each tap on a system notification, including the one that started the app. */
  onTap(handler: (tap: NotificationTap) => void): () => void;
  /** Checks the inbox periodically while the app is closed, and shows new messages as system notifications. */
  startBackgroundDelivery(): Promise<void>;
  /** Stops delivery for the account that signed out and removes its notifications from the system tray. */
  clear(): Promise<void>;
}

interface PushGatewayOptions {
  apiUrl: string;
  tokenStorage: TokenStorage;
  liveUpdateStream: LiveUpdateStream;
}

function showSystemNotification({ id, title, body, link }: Notification): Promise<string> {
  return Notifications.scheduleNotificationAsync({
    identifier: `inbox-${id}`,
    content: { title, body, sound: true, data: { link: link ?? 'inbox', notificationId: id } },
    trigger: { channelId: MESSAGE_CHANNEL_ID },
  });
}

function subscribeToTaps(handler: (tap: NotificationTap) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const { link, notificationId } = response?.notification.request.content.data ?? {};
    if (typeof link === 'string') {
      // Otherwise the next subscriber would receive the same tap.
      Notifications.clearLastNotificationResponse();
      handler({ link, notificationId: typeof notificationId === 'string' ? notificationId : undefined });
    }
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

/** Defines the background task, so it must be called while the bundle loads. */
export function createDevicePushGateway({ apiUrl, tokenStorage, liveUpdateStream }: PushGatewayOptions): PushGateway {
  const inboxCheck = createInboxCheck(apiUrl, tokenStorage);

  async function deliverInBackground(): Promise<void> {
    const token = await tokenStorage.read();
    if (token === null) {
      return;
    }
    // Read first: once the inbox check has run, a failure here would lose the alerts.
    const user = await getMe(createRequestOptions(apiUrl, token));
    const messages = await inboxCheck.readNewMessages(token);
    for (const message of messages.filter(({ kind }) => isAlertEnabled(kind, user))) {
      await showSystemNotification(message);
    }
  }

  async function deliverInForeground(handler: (message: Notification) => void): Promise<void> {
    const token = await tokenStorage.read();
    const messages = token === null ? [] : await inboxCheck.readNewMessages(token);
    messages.forEach((message) => handler(message));
  }

  defineTask(INBOX_TASK_NAME, () =>
    deliverInBackground().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );

  // Without a handler, a plan reminder that fires while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getDeviceToken: () =>
      Notifications.getDevicePushTokenAsync().then(
        ({ data }) => String(data),
        () => null,
      ),
    register: (token) => registerPushToken({ token }),
    onMessage: (handler) =>
      liveUpdateStream.subscribe((topics) => {
        if (topics.includes('notifications')) {
          // After a failure the messages are still unseen, so the next check delivers them.
          void Promise.allSettled([deliverInForeground(handler)]);
        }
      }),
    onTap: subscribeToTaps,
    async startBackgroundDelivery() {
      await updateMessageChannel();
      await registerTaskAsync(INBOX_TASK_NAME, { minimumInterval: INBOX_CHECK_INTERVAL_MINUTES });
    },
    async clear() {
      Notifications.clearLastNotificationResponse();
      await Promise.all([
        inboxCheck.clear(),
        Notifications.dismissAllNotificationsAsync(),
        unregisterTaskAsync(INBOX_TASK_NAME),
      ]);
    },
  };
}
