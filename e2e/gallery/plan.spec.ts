import { runSql } from '../../dev/databases';
import { addCalendarDays } from '../../helpers/dates/venueTime';
import { addAdult, createChildren } from '../support/family';
import { expect, test } from '../support/gallery';
import { createJobItem, PLAN_DATE, savePlan } from '../support/plan';

const PARADE_ID = `city-parade-${PLAN_DATE}`;

async function createFamilyWithPlan(backend, parent) {
  const [defne, kerem] = await createChildren(backend, parent, { Defne: 8, 'Kerem Abdurrahman': 5 });
  await savePlan(parent, [
    createJobItem('fire-station', '10:20', defne),
    createJobItem('pizzeria', '11:00', defne),
    createJobItem('vet-clinic', '11:15', defne),
    { refType: 'event', refId: PARADE_ID },
    createJobItem('space-centre', '12:30', kerem),
  ]);
  return { defne, kerem };
}

test('jobs and events', async ({ page, app, backend, createAccount, capture, t }) => {
  const parent = await createAccount();
  await createFamilyWithPlan(backend, parent);
  await app.open(parent, { notificationPermission: 'undetermined' });
  await expect(page.getByText(t('plan.next.title'), { exact: true })).toBeVisible();
  await capture('home', 'next-plan-item');

  await app.navigate('Activities');
  const searchField = page.getByPlaceholder(t('activities.search.placeholderWithCount', { count: 24 }));
  await expect(searchField).toBeVisible();
  await capture('jobs', 'content');
  await page.getByRole('button', { name: t('activities.filters.zone'), exact: true }).click();
  await capture('jobs', 'zone-filter');
  await page.getByRole('radio').nth(3).click();
  await page.getByRole('button', { name: t('activities.filters.age'), exact: true }).click();
  await capture('jobs', 'age-filter');
  await page.getByRole('button', { name: 'Defne (8)' }).click();
  await searchField.fill('xylophone');
  await capture('jobs', 'no-results');

  await page.getByRole('tab', { name: t('activities.segments.events') }).click();
  await expect(page.getByText('14:30–15:00')).toBeAttached();
  await capture('events', 'content');

  await app.navigate('Activity', { activityId: 'withdrawn' });
  await expect(page.getByText(t('activities.detail.goneTitle'))).toBeVisible();
  await capture('job', 'gone');

  await app.navigate('Event', { eventId: `little-stars-${PLAN_DATE}` });
  await expect(page.getByRole('button', { name: t('activities.directions'), exact: true })).toBeVisible();
  await capture('event', 'content');
  await app.navigate('Event', { eventId: 'withdrawn' });
  await expect(page.getByText(t('activities.events.goneTitle'))).toBeVisible();
  await capture('event', 'gone');

  await app.navigate('Activity', { activityId: 'hospital' });
  await expect(page.getByRole('radio', { name: 'Defne' })).toBeAttached();
  await capture('job', 'content');
  await page.getByRole('button', { name: t('plan.add'), exact: true }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('job', 'reminder-offer');
});

test('my plan', async ({ page, app, backend, createAccount, capture, t }) => {
  const parent = await createAccount({ reminderAlertsEnabled: true });
  await createFamilyWithPlan(backend, parent);
  await app.open(parent, { path: `/plan/${PLAN_DATE}`, notificationPermission: 'granted' });
  await expect(page.getByTestId('plan-item')).toHaveCount(5);
  await capture('plan', 'conflict');
  await page.getByTestId('plan-item').nth(2).getByRole('button').click();
  await capture('plan', 'edit-item');
  await page.getByRole('button', { name: t('plan.item.save') }).click();

  await page.getByRole('button', { name: t('plan.chooseDay') }).click();
  await capture('plan', 'calendar');
  await page.getByTestId(`calendar-day-${PLAN_DATE}`).click();

  await app.navigate('Activities', { segment: 'plan', date: PLAN_DATE, planItemId: crypto.randomUUID() });
  await expect(page.getByText(t('plan.itemGone'))).toBeVisible();
  await capture('plan', 'item-gone');
  await app.navigate('Activities', { segment: 'plan' });

  await app.goOffline();
  await capture('plan', 'offline');
  await app.goOnline();

  const emptyDate = addCalendarDays(PLAN_DATE, 1);
  await app.navigate('Activities', { segment: 'plan', date: emptyDate });
  await expect(page.getByText(t('plan.empty.title'))).toBeVisible();
  await capture('plan', 'empty');

  await app.navigate('PlanMyDay', { date: PLAN_DATE });
  await expect(page.getByTestId('proposed-visit').first()).toBeAttached();
  await capture('plan-my-day', 'proposal');
  await app.navigate('PlanMyDay', { date: addCalendarDays(PLAN_DATE, 200) });
  await expect(page.getByText(t('plan.myDay.noSessionsTitle'))).toBeVisible();
  await capture('plan-my-day', 'no-sessions');
  await page
    .getByRole('button', { name: t('ui.back') })
    .first()
    .click();

  const pastDate = addCalendarDays(PLAN_DATE, -7);
  await savePlan(parent, [createJobItem('fire-station', '10:20'), createJobItem('pizzeria', '11:00')]);
  await runSql(
    backend.databaseUrl,
    'UPDATE plans SET date = $1 WHERE family_id = (SELECT id FROM families WHERE owner_user_id = $2)',
    [pastDate, parent.id],
  );
  await app.navigate('Activities', { segment: 'plan', date: pastDate });
  await expect(page.getByText(t('plan.pastDay'))).toBeVisible();
  await expect(page.getByTestId('plan-item')).toHaveCount(2);
  await capture('plan', 'past');
});

test("an adult's view", async ({ page, app, backend, createAccount, capture, t }) => {
  const [parent, adult] = [await createAccount(), await createAccount()];
  const { defne } = await createFamilyWithPlan(backend, parent);
  await addAdult(parent, adult, { canViewChildIds: [defne.id] });
  await app.open(adult, { path: `/plan/${PLAN_DATE}` });
  await expect(page.getByTestId('plan-item')).toHaveCount(4);
  await capture('plan', 'adult');
  await page.getByTestId('plan-item').first().getByRole('button').click();
  await capture('plan', 'adult-item');
  await page.getByRole('button', { name: t('plan.item.details') }).click();
  await expect(page.getByRole('button', { name: t('activities.showOnMap') })).toBeVisible();
  await capture('job', 'adult');
});

test('loading, errors and a new account', async ({ page, app, createAccount, capture, t }) => {
  await app.stallRequests('/activities');
  await app.failRequests('/events');
  await app.failRequests('/plan');
  await app.open(await createAccount());
  await app.navigate('Activities');
  await expect(page.getByLabel(t('ui.loading')).last()).toBeVisible();
  await capture('jobs', 'loading');
  await page.getByRole('tab', { name: t('activities.segments.events') }).click();
  await expect(page.getByRole('button', { name: t('ui.tryAgain') })).toBeVisible();
  await capture('events', 'error');
  await page.getByRole('tab', { name: t('activities.segments.plan') }).click();
  await expect(page.getByRole('button', { name: t('ui.tryAgain') })).toBeVisible();
  await capture('plan', 'error');

  await app.restoreRequests();
  await app.restart();
  await app.navigate('Activities', { segment: 'events', date: addCalendarDays(PLAN_DATE, 200) });
  await expect(page.getByText(t('activities.events.emptyTitle'))).toBeVisible();
  await capture('events', 'empty');
  await app.navigate('PlanMyDay', { date: PLAN_DATE });
  await expect(page.getByText(t('plan.myDay.noChildrenTitle'))).toBeVisible();
  await capture('plan-my-day', 'no-children');
});
