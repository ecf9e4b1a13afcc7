import type { Reminder, ReminderScheduler } from '@/services/reminderScheduler';

export interface FakeReminderScheduler extends ReminderScheduler {
  scheduledReminders: Reminder[];
  exactAlarmSettingsOpenCount: number;
}

export function createFakeReminderScheduler(): FakeReminderScheduler {
  const scheduler: FakeReminderScheduler = {
    scheduledReminders: [],
    exactAlarmSettingsOpenCount: 0,
    needsExactAlarmPermission: false,
    async replaceAll(reminders) {
      scheduler.scheduledReminders = reminders;
    },
    cancelAll: () => scheduler.replaceAll([]),
    async openExactAlarmSettings() {
      scheduler.exactAlarmSettingsOpenCount += 1;
    },
  };
  return scheduler;
}
