import { cancelAllScheduledNotificationsAsync } from 'expo-notifications';

export interface ReminderScheduler {
  cancelAll(): Promise<void>;
}

export function createDeviceReminderScheduler(): ReminderScheduler {
  return { cancelAll: cancelAllScheduledNotificationsAsync };
}
