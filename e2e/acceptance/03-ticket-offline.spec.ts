import { buyTickets } from '../../dev/orders';
import { expect, test } from '../support/fixtures';
import { decodeQrCode } from '../support/qrCode';
import { listOrderTickets, waitUntilTicketsStored } from '../support/tickets';

test('after a cold start in airplane mode, the wallet shows a QR code that the gate accepts', async ({
  page,
  app,
  backend,
  createAccount,
}) => {
  const account = await createAccount();
  const orderId = await buyTickets(account, { sessionId: backend.openSessionId });
  const [ticket] = await listOrderTickets(account, orderId);
  await app.open(account);
  await waitUntilTicketsStored(page, orderId);

  await app.goOffline();
  await app.restart();
  await page.getByRole('tab', { name: 'Tickets' }).click();
  await page.getByRole('button', { name: 'Show ticket', exact: true }).click();

  await expect(page.getByText('Offline · Your ticket still works')).toBeVisible();
  const qrPayload = await decodeQrCode(page);
  const checkIn = await backend.venue.post('/venue/check-ins', { qrPayload });
  expect(checkIn.data).toMatchObject({ ticketId: ticket.id, status: 'used' });
});
