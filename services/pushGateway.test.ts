import { waitFor } from '@testing-library/react-native';
import { unregisterTaskAsync } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import { createFakeTokenStorage } from '@/dev/app/fakes/fakeDevice';
import { createFakeLiveUpdateStream } from '@/dev/app/fakes/fakeLiveUpdateStream';
import { apiMock } from '@/tests/support/apiMock';
import { createInbox, createNotification } from '@/tests/support/createNotification';
import { createUser } from '@/tests/support/createUser';

import { createDevicePushGateway } from './pushGateway';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const ALL_ALERTS = { eventAlertsEnabled: true, reminderAlertsEnabled: true, marketingConsent: true };

/** Returns a gateway that has checked an empty inbox once. Push to `messages` to fill the inbox. */
async function createGateway(preferences = ALL_ALERTS) {
  const messages = [];
  const tokenStorage = createFakeTokenStorage('token-a');
  const liveUpdateStream = createFakeLiveUpdateStream();
  apiMock.onGet('/me').reply(200, createUser(preferences));
  apiMock.onGet('/notifications').reply(() => [200, createInbox([...messages].reverse())]);

  const gateway = createDevicePushGateway({ apiUrl: 'https://api.minikent.test', tokenStorage, liveUpdateStream });
  const runBackgroundTask = defineTask.mock.lastCall[1];
  await runBackgroundTask();
  return { gateway, messages, tokenStorage, liveUpdateStream, runBackgroundTask };
}

function getShownTitles() {
  return Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request.content.title);
}

beforeEach(() => jest.clearAllMocks());

describe('background delivery', () => {
  it('shows a new message once, even when checks overlap', async () => {
    const { messages, runBackgroundTask } = await createGateway();
    messages.push(createNotification());

    await Promise.all([runBackgroundTask(), runBackgroundTask()]);

    expect(getShownTitles()).toEqual(['City Parade']);
  });

  it('shows a message that was committed after one with a higher id', async () => {
    const { messages, runBackgroundTask } = await createGateway();
    messages.push(createNotification({ id: '9', title: 'First' }));
    await runBackgroundTask();
    messages.unshift(createNotification({ id: '8', title: 'Second' }));

    await runBackgroundTask();

    expect(getShownTitles()).toEqual(['First', 'Second']);
  });

  it.each([
    [ALL_ALERTS, ['event', 'promo', 'ticket']],
    [{ eventAlertsEnabled: true }, ['event', 'ticket']],
    [{ reminderAlertsEnabled: true }, ['ticket']],
    [{ marketingConsent: true }, ['promo']],
    [{}, []],
  ])('with the toggles %j shows %j', async (preferences, expectedKinds) => {
    const { messages, runBackgroundTask } = await createGateway(preferences);
    const kinds = ['event', 'promo', 'ticket', 'reminder'];
    messages.push(...kinds.map((kind, index) => createNotification({ id: String(index), kind, title: kind })));

    await runBackgroundTask();

    expect(getShownTitles()).toEqual(expectedKinds);
  });

  it('skips a message that was read on another phone', async () => {
    const { messages, runBackgroundTask } = await createGateway();
    messages.push(createNotification({ readAt: '2026-06-12T07:00:00.000Z' }));

    await runBackgroundTask();

    expect(getShownTitles()).toEqual([]);
  });

  it('sends the stored token to the server address', async () => {
    await createGateway();

    const requests = apiMock.history.get.map(({ baseURL, headers }) => [baseURL, headers.Authorization]);
    expect(requests).toEqual(Array(2).fill(['https://api.minikent.test', 'Bearer token-a']));
  });

  it('shows nothing for an account that signs out during the check', async () => {
    const { tokenStorage, runBackgroundTask } = await createGateway();
    apiMock.onGet('/notifications').reply(async () => {
      await tokenStorage.write('token-b');
      return [200, createInbox([createNotification()])];
    });

    await runBackgroundTask();

    expect(getShownTitles()).toEqual([]);
  });

  it('does not alert the messages that a new sign-in finds in its inbox', async () => {
    const { gateway, messages, runBackgroundTask } = await createGateway();
    await gateway.clear();
    messages.push(createNotification());

    await runBackgroundTask();

    expect(getShownTitles()).toEqual([]);
  });

  it('reports a failed check to the system', async () => {
    const { runBackgroundTask } = await createGateway();
    apiMock.onGet('/notifications').networkError();

    expect(await runBackgroundTask()).toBe('failed');
  });
});

it('does not repeat in the background a message that the open app received', async () => {
  const { gateway, messages, liveUpdateStream, runBackgroundTask } = await createGateway();
  const handler = jest.fn();
  gateway.onMessage(handler);
  messages.push(createNotification());

  liveUpdateStream.emit(['notifications']);
  await waitFor(() => expect(handler.mock.calls).toEqual([[createNotification()]]));
  await runBackgroundTask();

  expect(getShownTitles()).toEqual([]);
});

it('reports the tap that started the app', async () => {
  const { gateway } = await createGateway();
  const data = { link: 'events/parade', notificationId: '1' };
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request: { content: { data } } } });
  const handler = jest.fn();

  gateway.onTap(handler);

  expect(handler.mock.calls).toEqual([[data]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('has no device token when the system provides none', async () => {
  const { gateway } = await createGateway();
  Notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('E_REGISTRATION_FAILED'));

  expect(await gateway.getDeviceToken()).toBeNull();
});

it('empties the system tray and stops the background task on sign-out', async () => {
  const { gateway } = await createGateway();

  await gateway.clear();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(unregisterTaskAsync).toHaveBeenCalledWith('check-inbox');
});
