import { addAdult, createChildren } from '../support/family';
import { expect, test } from '../support/fixtures';
import { getCenter } from '../support/map';
import { createJobItem, PLAN_DATE, readPlanSummary, savePlan } from '../support/plan';

const PLAN_PATH = `/plan/${PLAN_DATE}`;
const DRAG_STEP_COUNT = 20;
const TWO_JOBS = [createJobItem('fire-station', '10:20'), createJobItem('pizzeria', '11:00')];

test('Plan my day fills the session around the existing item, without a warning', async ({
  page,
  app,
  backend,
  createAccount,
}) => {
  const parent = await createAccount();
  await createChildren(backend, parent, { Defne: 8, Kerem: 5 });
  await savePlan(parent, [createJobItem('fire-station', '11:20')]);
  await app.open(parent, { path: PLAN_PATH });

  await page.getByRole('button', { name: 'Plan my day' }).click();
  await expect(page.getByTestId('proposed-visit').nth(3)).toBeAttached();
  const proposedCount = await page.getByTestId('proposed-visit').count();
  await page.getByRole('button', { name: `Add ${proposedCount} jobs` }).click();

  await expect(page.getByRole('status')).toContainText('added to your plan');
  await expect(page.getByTestId('plan-item')).toHaveCount(proposedCount + 1);
  await expect(page.getByText(/Overlaps|doesn’t suit/)).toHaveCount(0);
  expect(await readPlanSummary(parent)).toContain('11:20 fire-station');
});

test('discarding a proposal saves nothing', async ({ page, app, backend, createAccount }) => {
  const parent = await createAccount();
  await createChildren(backend, parent, { Defne: 8 });
  await app.open(parent, { path: PLAN_PATH });

  await page.getByRole('button', { name: 'Plan my day' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByText('The day is wide open')).toBeVisible();
  expect(await readPlanSummary(parent)).toEqual([]);
});

/** Touches the handle and moves the finger to `getTargetY(startY)`. Returns the function that lifts it. */
async function startTouchDrag(page, handle, getTargetY) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await handle.hover();
  const { x, y } = await getCenter(handle);
  const stepDistance = (getTargetY(y) - y) / DRAG_STEP_COUNT;

  await sendTouch('touchStart', [{ x, y }]);
  for (let stepIndex = 1; stepIndex <= DRAG_STEP_COUNT; stepIndex++) {
    await sendTouch('touchMove', [{ x, y: y + stepIndex * stepDistance }]);
  }
  return () => sendTouch('touchEnd', []);
}

test('holding a dragged item at the bottom edge scrolls a long plan to its end', async ({
  page,
  app,
  createAccount,
}) => {
  const parent = await createAccount();
  const pizzeriaItems = Array.from({ length: 9 }, (_, index) => createJobItem('pizzeria', `${10 + index}:30`));
  await savePlan(parent, [createJobItem('hospital', '10:15'), ...pizzeriaItems]);
  await app.open(parent, { path: PLAN_PATH });
  const lastItem = page.getByTestId('plan-item').last();
  await expect(page.getByTestId('drag-handle')).toHaveCount(10);
  await expect(lastItem).not.toBeInViewport();
  const tabBar = await page.getByRole('tab', { name: 'Activities' }).boundingBox();

  const releaseTouch = await startTouchDrag(page, page.getByTestId('drag-handle').first(), () => tabBar.y);
  // The other rows close the gap, so the last one ends up a row above the dragged one.
  await expect
    .poll(async () => (await lastItem.boundingBox()).y)
    .toBeLessThan(tabBar.y - 2 * (await lastItem.boundingBox()).height);
  await releaseTouch();

  await expect.poll(async () => (await readPlanSummary(parent)).at(-1)).toContain('hospital');
});

test('dragging an item reschedules the plan, and undo restores it', async ({ page, app, createAccount }) => {
  const parent = await createAccount();
  await savePlan(parent, TWO_JOBS);
  await app.open(parent, { path: PLAN_PATH });

  const releaseTouch = await startTouchDrag(page, page.getByTestId('drag-handle').last(), (startY) => startY - 90);
  await releaseTouch();

  await expect(page.getByRole('status')).toContainText('Pizzeria moved to 10:30');
  await expect(page.getByTestId('plan-item')).toHaveText([/Pizzeria/, /Fire Station/]);
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect.poll(() => readPlanSummary(parent)).toEqual(['10:20 fire-station', '11:00 pizzeria']);
});

test("an adult sees a parent's change live, without the items of a hidden child", async ({
  page,
  app,
  backend,
  createAccount,
}) => {
  const [parent, adult] = [await createAccount(), await createAccount()];
  const [defne, kerem] = await createChildren(backend, parent, { Defne: 8, Kerem: 5 });
  await addAdult(parent, adult, { canViewChildIds: [defne.id] });
  await app.open(adult, { path: PLAN_PATH });
  await expect(page.getByText('When a parent adds jobs and events')).toBeVisible();

  await savePlan(parent, [createJobItem('fire-station', '10:20', defne), createJobItem('pizzeria', '11:00', kerem)]);

  await expect(page.getByTestId('plan-item')).toHaveText([/Fire Station.*Defne/]);
});

test('the catalog and the plan open after an offline restart', async ({ page, app, createAccount }) => {
  const parent = await createAccount();
  await savePlan(parent, TWO_JOBS);
  await app.open(parent, { path: PLAN_PATH });
  await page.getByRole('tab', { name: 'Events' }).click();
  await page.waitForFunction(() => localStorage.getItem('persist:queryCache')?.includes('Lantern Dance'));

  await app.goOffline();
  await app.restart();
  await page.getByRole('tab', { name: 'Activities' }).click();

  await expect(page.getByText('Space Centre')).toBeVisible();
  await page.getByRole('tab', { name: 'My plan' }).click();
  await expect(page.getByTestId('plan-item')).toHaveText([/Fire Station/, /Pizzeria/]);
  await expect(page.getByRole('alert')).toContainText('Editing the plan needs a connection.');
  await page.getByRole('tab', { name: 'Events' }).click();
  await page.getByText('City Parade').click();
  await expect(page.getByRole('button', { name: 'Add to plan', exact: true })).toBeDisabled();
});

test.describe('on a phone in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('a reminder fires 10 minutes before the start in Istanbul', async ({ page, app, createAccount }) => {
    const parent = await createAccount({ reminderAlertsEnabled: true });
    await savePlan(parent, [createJobItem('fire-station', '10:20')]);

    await app.open(parent, { notificationPermission: 'granted' });

    await expect
      .poll(() => page.evaluate(() => window.minikent.services.reminderScheduler.scheduledReminders))
      .toMatchObject([{ firesAt: new Date(`${PLAN_DATE}T07:10:00Z`), body: expect.stringContaining('10:20') }]);
  });
});
