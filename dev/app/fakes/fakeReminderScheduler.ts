import type { ReminderScheduler } from '@/services/reminderScheduler';

export interface FakeReminderScheduler extends ReminderScheduler {
  scheduledReminders: unknown[];
}

export function createFakeReminderScheduler(): FakeReminderScheduler {
  const scheduledReminders: unknown[] = [];
  return { scheduledReminders, cancelAll: async () => void scheduledReminders.splice(0) };
}
