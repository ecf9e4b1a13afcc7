import { act, screen, waitFor } from '@testing-library/react-native';

import { apiMock } from '@/tests/support/apiMock';
import { createUser } from '@/tests/support/createUser';
import { createVisitItem, fireStation, mockPlanApi, pizzeria, VISIT_DATE } from '@/tests/support/planApi';
import { renderApp } from '@/tests/support/renderApp';

const FIRE_STATION_ITEM = createVisitItem(fireStation, '10:30');

async function startWithReminder() {
  const plan = mockPlanApi({ items: [FIRE_STATION_ITEM] });
  apiMock.onGet('/me').reply(200, createUser({ reminderAlertsEnabled: true }));
  const { services } = await renderApp({ notificationPermission: 'granted' });

  function expectReminderTimes(expectedUtcTimes) {
    return waitFor(() =>
      expect(services.reminderScheduler.scheduledReminders.map(({ firesAt }) => firesAt.toISOString())).toEqual(
        expectedUtcTimes.map((time) => `${VISIT_DATE}T${time}:00.000Z`),
      ),
    );
  }

  async function changePlan(items) {
    plan.items = items;
    await act(async () => services.liveUpdateStream.emit(['plan']));
  }

  await expectReminderTimes(['07:20']);
  return { services, expectReminderTimes, changePlan };
}

it('schedules a reminder for an added item', async () => {
  const { changePlan, expectReminderTimes } = await startWithReminder();

  await changePlan([FIRE_STATION_ITEM, createVisitItem(pizzeria, '11:00')]);

  await expectReminderTimes(['07:20', '07:50']);
});

it('replaces the reminder of a moved item', async () => {
  const { changePlan, expectReminderTimes } = await startWithReminder();

  await changePlan([createVisitItem(fireStation, '12:00')]);

  await expectReminderTimes(['08:50']);
});

it('cancels the reminder of a removed item', async () => {
  const { changePlan, expectReminderTimes } = await startWithReminder();

  await changePlan([]);

  await expectReminderTimes([]);
});

it('cancels the reminders when they are turned off', async () => {
  const { services, expectReminderTimes } = await startWithReminder();
  apiMock.onGet('/me').reply(200, createUser());

  await act(async () => services.liveUpdateStream.emit(['me']));

  await expectReminderTimes([]);
});

it('cancels the reminders on sign-out', async () => {
  const { services, expectReminderTimes } = await startWithReminder();

  await act(async () => services.liveUpdateStream.rejectToken());

  await expectReminderTimes([]);
});

it("opens the item's sheet when its reminder is tapped", async () => {
  const { services } = await startWithReminder();
  const [{ link }] = services.reminderScheduler.scheduledReminders;

  await act(async () => services.pushGateway.emitTap({ link }));

  expect(await screen.findByText('10:30–10:55 · Floor 1')).toBeOnTheScreen();
});
