import { buyTickets } from '../../dev/orders';
import { createChildren } from '../support/family';
import { expect, test } from '../support/fixtures';
import { selectSession } from '../support/shop';
import { createFutureSession } from '../support/tickets';

test('an order of 2 child tickets for a session with 1 seat fails with "Session full"', async ({
  page,
  app,
  backend,
  createAccount,
  t,
}) => {
  const session = await createFutureSession(backend, 1, { capacity: 1 });
  const account = await createAccount();
  await createChildren(backend, account, { Defne: 8, Kerem: 5 });
  await app.open(account);

  await page.getByRole('button', { name: 'Buy tickets' }).click();
  await selectSession(page, t, session);
  await page.getByRole('button', { name: 'Adult: remove one' }).click();
  await expect(page.getByText('Only 1 seat is left in this session')).toBeVisible();
  await page.getByRole('button', { name: 'Checkout' }).click();

  await expect(page.getByRole('dialog').getByText('Session full')).toBeVisible();
  expect((await account.api.get('/tickets')).data.items).toEqual([]);
});

test('an order fails with "Session full" when the seats run out before the payment', async ({
  page,
  app,
  backend,
  createAccount,
  t,
}) => {
  const session = await createFutureSession(backend, 1, { capacity: 3 });
  const account = await createAccount();
  await createChildren(backend, account, { Defne: 8, Kerem: 5 });
  await app.open(account);
  await app.navigate('TicketShop');
  await selectSession(page, t, session);
  const orderResponse = page.waitForResponse(
    (response) => response.url().endsWith('/orders') && response.status() === 201,
  );
  await page.getByRole('button', { name: 'Checkout' }).click();
  const order = await (await orderResponse).json();
  await expect(page.getByText('2 × Child')).toBeVisible();

  await buyTickets(await createAccount(), { sessionId: session.id, adultCount: 1 });
  await page.getByRole('button', { name: /^Pay / }).click();

  await expect(page.getByRole('dialog').getByText('Session full')).toBeVisible();
  expect((await account.api.get(`/orders/${order.id}`)).data).toMatchObject({
    status: 'failed',
    failureReason: 'session_full',
  });
  await page.getByRole('button', { name: 'Choose another session' }).click();
  await expect(page.getByTestId(`session-${session.id}`)).toContainText('1 seat left');
});
