import { startActivityAsync } from 'expo-intent-launcher';
import { cancelAllScheduledNotificationsAsync, scheduleNotificationAsync } from 'expo-notifications';

import { createDeviceReminderScheduler } from './reminderScheduler';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'com.example.app' } } }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const reminder = {
  id: 'a',
  title: 'Title',
  body: 'Body',
  link: 'plan/2199-06-12',
  firesAt: new Date('2199-06-12T07:10Z'),
};
let pendingRequests;

beforeEach(() => {
  pendingRequests = [];
  jest.mocked(scheduleNotificationAsync).mockImplementation(async (request) => pendingRequests.push(request));
  jest.mocked(cancelAllScheduledNotificationsAsync).mockImplementation(async () => void pendingRequests.splice(0));
});

it('schedules at an absolute instant, with the link that a tap opens', async () => {
  await createDeviceReminderScheduler().replaceAll([reminder]);

  expect(pendingRequests).toMatchObject([
    { content: { data: { link: 'plan/2199-06-12' } }, trigger: { type: 'date', date: new Date('2199-06-12T07:10Z') } },
  ]);
});

it('skips a reminder whose time has passed', async () => {
  await createDeviceReminderScheduler().replaceAll([{ ...reminder, id: 'past', firesAt: new Date(0) }, reminder]);

  expect(pendingRequests.map(({ identifier }) => identifier)).toEqual(['a']);
});

it('leaves nothing scheduled when a cancellation follows a replacement in progress', async () => {
  const scheduler = createDeviceReminderScheduler();

  await Promise.all([scheduler.replaceAll([reminder, { ...reminder, id: 'b' }]), scheduler.cancelAll()]);

  expect(pendingRequests).toEqual([]);
});

it('keeps working after a failed replacement', async () => {
  const scheduler = createDeviceReminderScheduler();
  jest.mocked(scheduleNotificationAsync).mockRejectedValueOnce(new Error('Scheduling failed'));
  await expect(scheduler.replaceAll([reminder])).rejects.toThrow('Scheduling failed');

  await scheduler.replaceAll([reminder]);

  expect(pendingRequests).toHaveLength(1);
});

it("opens this app's exact alarm settings", async () => {
  await createDeviceReminderScheduler().openExactAlarmSettings();

  expect(startActivityAsync).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', {
    data: 'package:com.example.app',
  });
});
