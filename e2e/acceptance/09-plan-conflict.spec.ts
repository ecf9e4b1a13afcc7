import { createChildren } from '../support/family';
import { expect, test } from '../support/fixtures';
import { PLAN_DATE } from '../support/plan';

test('two overlapping activities for the same child both get a conflict mark', async ({
  page,
  app,
  backend,
  createAccount,
}) => {
  const parent = await createAccount({ reminderAlertsEnabled: true });
  await createChildren(backend, parent, { Defne: 8, Kerem: 5 });
  await app.open(parent, { path: `/plan/${PLAN_DATE}`, notificationPermission: 'granted' });
  await page.getByRole('button', { name: 'Browse jobs' }).click();

  for (const [jobName, startTime] of [
    ['Pizzeria', '11:00'],
    ['Vet Clinic', '11:15'],
  ]) {
    await page.getByPlaceholder('Search 24 jobs').fill(jobName);
    await page.getByText(jobName, { exact: true }).click();
    await page.getByRole('radio', { name: startTime }).click();
    await page.getByRole('radio', { name: 'Defne' }).click();
    await page.getByRole('button', { name: 'Add to plan', exact: true }).click();
    await expect(page.getByRole('button', { name: 'In your plan' })).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
  }
  await page.getByRole('tab', { name: 'My plan' }).click();

  await expect(page.getByTestId('plan-item')).toHaveText([
    /Pizzeria.*Defne.*Overlaps Vet Clinic by 10 min/,
    /Vet Clinic.*Defne.*Overlaps Pizzeria by 10 min/,
  ]);
});
