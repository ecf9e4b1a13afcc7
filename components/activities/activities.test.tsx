import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock } from '@/tests/support/apiMock';
import { createUser } from '@/tests/support/createUser';
import { createVisitItem, fireStation, mockPlanApi, pizzeria, summarizeItems } from '@/tests/support/planApi';
import { renderComponent, renderScreen } from '@/tests/support/renderApp';

import { JobsPreviewSection } from './JobsPreviewSection';

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

describe('the job list', () => {
  it('finds a job by its Turkish name typed in capitals', async () => {
    mockPlanApi();
    await renderScreen('Activities');

    fireEvent.changeText(await screen.findByPlaceholderText('Search 2 jobs'), 'ITFAIYE');

    expect(screen.getByText('Fire Station')).toBeOnTheScreen();
    expect(screen.queryByText('Pizzeria')).toBeNull();
  });

  it('shows only the jobs that cost Mino', async () => {
    mockPlanApi();
    await renderScreen('Activities');
    await screen.findByText('Fire Station');

    fireEvent.press(screen.getByRole('checkbox', { name: 'Costs' }));

    expect(screen.getByText('Pizzeria')).toBeOnTheScreen();
    expect(screen.queryByText('Fire Station')).toBeNull();
  });

  it('adds a job at its first free start', async () => {
    const plan = mockPlanApi({ items: [createVisitItem(pizzeria, '10:00')] });
    await renderScreen('Activities');
    await screen.findByRole('button', { name: 'Remove from plan: Pizzeria' });

    await pressButton('Add to plan: Fire Station');

    await screen.findByText(/^Fire Station added/);
    expect(summarizeItems(plan)).toEqual(['10:00 pizzeria', '10:30 fire-station']);
  });

  it('says that adding needs a connection', async () => {
    const plan = mockPlanApi();
    await renderScreen('Activities', undefined, { isOnline: false });

    await pressButton('Add to plan: Fire Station');

    expect(await screen.findByText('Editing the plan needs a connection.')).toBeOnTheScreen();
    expect(plan.items).toEqual([]);
  });

  it('offers an adult no way to add', async () => {
    mockPlanApi({ isParent: false });
    await renderScreen('Activities');
    await screen.findByText('Fire Station');

    await waitFor(() => expect(screen.queryByRole('button', { name: /Add to plan/ })).toBeNull());
  });
});

describe('the reminder offer', () => {
  async function addFirstJob(options = {}) {
    mockPlanApi();
    apiMock.onPatch('/me').reply(200, createUser({ reminderAlertsEnabled: true }));
    const { services } = await renderScreen('Activities', undefined, {
      notificationPermission: 'undetermined',
      ...options,
    });
    await pressButton('Add to plan: Fire Station');
    return services;
  }

  it('turns on both the setting and the permission', async () => {
    const services = await addFirstJob();

    await pressButton('Turn on reminders');

    await screen.findByText('Reminders are on');
    expect(JSON.parse(apiMock.history.patch[0].data)).toEqual({ reminderAlertsEnabled: true });
    expect(await services.notificationPermission.getStatus()).toBe('granted');
  });

  it('leads to the exact alarm settings where reminders need them', async () => {
    const { reminderScheduler } = await addFirstJob();
    reminderScheduler.needsExactAlarmPermission = true;

    await pressButton('Turn on reminders');
    await pressButton('Open alarm settings');

    await waitFor(() => expect(reminderScheduler.exactAlarmSettingsOpenCount).toBe(1));
  });

  it('explains the manual steps when the alarm settings do not open', async () => {
    const { reminderScheduler } = await addFirstJob();
    reminderScheduler.needsExactAlarmPermission = true;
    jest.spyOn(reminderScheduler, 'openExactAlarmSettings').mockRejectedValue(new Error('No activity found'));

    await pressButton('Turn on reminders');
    await pressButton('Open alarm settings');

    expect(await screen.findByText(/^We couldn’t open that page/)).toBeOnTheScreen();
  });

  it('leads to the system settings when the permission is denied for good', async () => {
    const { notificationPermission } = await addFirstJob({ notificationPermission: 'denied' });

    await pressButton('Turn on reminders');
    await pressButton(/settings/i);

    expect(notificationPermission.settingsOpenCount).toBe(1);
  });

  it('appears only once', async () => {
    await addFirstJob();
    await pressButton('Not now');

    await pressButton('Add to plan: Pizzeria');

    await screen.findByText(/^Pizzeria added/);
    expect(screen.queryByText('Not now')).toBeNull();
  });
});

describe('a job', () => {
  it('is added at the chosen time for the chosen child', async () => {
    const plan = mockPlanApi();
    await renderScreen('Activity', { activityId: fireStation.id });

    fireEvent.press(await screen.findByRole('radio', { name: 'Defne' }));
    fireEvent.press(await screen.findByRole('radio', { name: '11:30' }));
    await pressButton('Add to plan');

    await screen.findByText(/^Fire Station added/);
    expect(plan.items).toMatchObject([{ refId: 'fire-station', startTime: '11:30', memberId: 'member-defne' }]);
  });

  it('says so when it is no longer offered', async () => {
    mockPlanApi();
    await renderScreen('Activity', { activityId: 'withdrawn' });

    expect(await screen.findByText('This job is closed')).toBeOnTheScreen();
  });
});

describe('an event', () => {
  it('is added from the list of the visit date', async () => {
    const plan = mockPlanApi();
    await renderScreen('Activities', { segment: 'events' });

    await pressButton('Add to plan: City Parade');

    await screen.findByText(/^City Parade added/);
    expect(summarizeItems(plan)).toEqual(['12:00 parade']);
  });

  it('warns of a conflict before it is added', async () => {
    mockPlanApi({ items: [createVisitItem(pizzeria, '12:00')] });
    await renderScreen('Event', { eventId: 'parade' });

    expect(await screen.findByText('Overlaps Pizzeria by 20 min')).toBeOnTheScreen();
  });

  it('says so when it is gone', async () => {
    mockPlanApi();
    await renderScreen('Event', { eventId: 'withdrawn' });

    expect(await screen.findByText('This event is no longer on')).toBeOnTheScreen();
  });
});

it('previews the jobs on Home', async () => {
  mockPlanApi();
  await renderComponent(<JobsPreviewSection />);

  expect(await screen.findByText('2 jobs to try')).toBeOnTheScreen();
});
