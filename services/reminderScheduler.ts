import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from './i18n';

const REMINDER_CHANNEL_ID = 'plan-reminders';

/** Android 12. */
const FIRST_API_LEVEL_WITH_ALARM_PERMISSION = 31;

export interface Reminder {
  id: string;
  title: string;
  body: string;
  /** The app path that a tap opens. */
  link: string;
  firesAt: Date;
}

export interface ReminderScheduler {
  /** True where the system may delay a reminder by up to an hour unless the user allows exact alarms. */
  needsExactAlarmPermission: boolean;
  replaceAll(reminders: Reminder[]): Promise<void>;
  cancelAll(): Promise<void>;
  /** Resolves when the user returns. The system does not report what they chose. */
  openExactAlarmSettings(): Promise<void>;
}

async function replaceScheduledNotifications(reminders: Reminder[]): Promise<void> {
  await cancelAllScheduledNotificationsAsync();
  if (Platform.OS === 'android' && reminders.length > 0) {
    await setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
      name: i18n.t('plan.reminders.channelName'),
      importance: AndroidImportance.HIGH,
    });
  }
  for (const { id, title, body, link, firesAt } of reminders) {
    // iOS rejects a trigger date in the past.
    if (firesAt.getTime() > Date.now()) {
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { link } },
        trigger: { type: SchedulableTriggerInputTypes.DATE, date: firesAt, channelId: REMINDER_CHANNEL_ID },
      });
    }
  }
}

export function createDeviceReminderScheduler(): ReminderScheduler {
  let lastReplacement: Promise<unknown> = Promise.resolve();

  /** Calls run in sequence, so that one still in progress cannot schedule anything after a sign-out. */
  function replaceAll(reminders: Reminder[]): Promise<void> {
    const replacement = lastReplacement.then(() => replaceScheduledNotifications(reminders));
    lastReplacement = Promise.allSettled([replacement]);
    return replacement;
  }

  return {
    needsExactAlarmPermission: Platform.OS === 'android' && Platform.Version >= FIRST_API_LEVEL_WITH_ALARM_PERMISSION,
    replaceAll,
    cancelAll: () => replaceAll([]),
    async openExactAlarmSettings() {
      await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
        data: `package:${Constants.expoConfig?.android?.package}`,
      });
    },
  };
}
