import { buyTickets } from '../../dev/orders';
import { expect, test } from '../support/fixtures';
import { publishEvent, waitUntilBroadcastsSent } from '../support/inbox';
import { createFutureSession, waitUntilTicketsStored } from '../support/tickets';

const TITLE = { tr: 'Baloncuk Gösterisi', en: 'Bubble Show' };

test.beforeEach(waitUntilBroadcastsSent);

test('a new message raises the badge, opens its event and becomes read', async ({
  page,
  app,
  backend,
  createAccount,
}) => {
  await app.open(await createAccount());

  await publishEvent(backend, TITLE);
  await page.getByRole('button', { name: 'Inbox, 1 unread' }).click();
  await page.getByRole('button', { name: /^Unread, .*Bubble Show/ }).click();

  await expect(page.getByRole('heading', { name: 'Bubble Show' })).toBeVisible();
  await app.navigate('Home');
  await expect(page.getByRole('button', { name: 'Inbox', exact: true })).toBeVisible();
});

test('a message about a withdrawn event says that it is gone', async ({ page, app, backend, createAccount }) => {
  await app.open(await createAccount(), { path: '/inbox' });
  const event = await publishEvent(backend, TITLE);
  const message = page.getByRole('button', { name: /Bubble Show/ });
  await expect(message).toBeVisible();
  await backend.venue.delete(`/venue/events/${event.id}`);

  await message.click();

  await expect(page.getByText('This event is no longer on')).toBeVisible();
});

test('the next account on a phone gets no message, reminder or ticket of the previous one', async ({
  page,
  app,
  backend,
  createAccount,
}) => {
  const [firstAccount, secondAccount] = [await createAccount({ reminderAlertsEnabled: true }), await createAccount()];
  const session = await createFutureSession(backend, 2);
  const orderId = await buyTickets(firstAccount, { sessionId: session.id });
  const [activity] = (await firstAccount.api.get('/activities')).data.items;
  const items = [{ refType: 'activity', refId: activity.id, startTime: activity.startTimes[0] }];
  await firstAccount.api.put(`/plan?date=${session.date}`, { version: 0, items });
  const reminders = expect.poll(() =>
    page.evaluate(() => window.minikent.services.reminderScheduler.scheduledReminders),
  );
  await app.open(firstAccount);
  await waitUntilTicketsStored(page, orderId);
  await reminders.toHaveLength(1);

  await app.navigate('Profile');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'I already have an account' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(secondAccount.email);
  await page.getByLabel('Password', { exact: true }).fill(secondAccount.password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.getByRole('button', { name: 'Inbox' }).click();
  await backend.venue.post(`/venue/orders/${orderId}/refund`, { reason: 'Requested at the box office' });
  // The event follows the refund on the same stream, so its arrival shows that the refund's message will not come.
  await publishEvent(backend, TITLE);

  await expect(page.getByRole('button', { name: /^Unread, / })).toHaveText([/Bubble Show/]);
  await reminders.toHaveLength(0);
  const storedData = await page.evaluate(() => JSON.stringify(localStorage));
  expect([orderId, firstAccount.email].filter((value) => storedData.includes(value))).toEqual([]);
});
