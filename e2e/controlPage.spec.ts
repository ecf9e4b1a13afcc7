import { buyTickets } from '../dev/orders';
import { expect, test } from './support/fixtures';

test('the control page shows an emailed code', async ({ page, backend, createAccount }) => {
  const account = await createAccount();

  await page.goto(backend.fakesUrl);

  await expect(page.getByRole('article').filter({ hasText: account.email })).toContainText(/\d{6}/);
});

test('the control page checks a ticket in', async ({ page, backend, createAccount }) => {
  const account = await createAccount();
  await buyTickets(account, { sessionId: backend.openSessionId });
  const [ticket] = (await account.api.get('/tickets')).data.items;
  await page.goto(backend.fakesUrl);

  await page.getByLabel('or the code under the QR').fill(ticket.ticketCode);
  await page.getByRole('button', { name: 'Check in' }).click();

  await expect.poll(async () => (await account.api.get('/tickets')).data.items[0].status).toBe('used');
});
