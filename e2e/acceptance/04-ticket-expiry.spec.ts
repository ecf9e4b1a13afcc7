import { buyTickets } from '../../dev/orders';
import { expect, test } from '../support/fixtures';
import { createFutureSession, moveSessionBack } from '../support/tickets';

test('a valid ticket whose session has ended shows as expired on the next refresh', async ({
  page,
  app,
  backend,
  createAccount,
}) => {
  const account = await createAccount();
  const session = await createFutureSession(backend, 1);
  await buyTickets(account, { sessionId: session.id });
  await app.open(account);
  await page.getByRole('tab', { name: 'Tickets' }).click();
  await expect(page.getByRole('heading', { name: 'Upcoming' })).toBeVisible();

  await moveSessionBack(backend, session.id, 2);
  await app.setIsActive(false);
  await app.setIsActive(true);

  await expect(page.getByRole('heading', { name: 'Expired' })).toBeVisible();
  await expect(page.getByRole('button', { name: /1 ticket · Not scanned/ })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Upcoming' })).toBeHidden();
});
