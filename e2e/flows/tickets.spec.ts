import { buyTickets } from '../../dev/orders';
import { expect, test } from '../support/fixtures';
import { decodeQrCode } from '../support/qrCode';
import { createFutureSession, listOrderTickets, waitUntilTicketsStored } from '../support/tickets';

async function openHomeWithTickets({ page, app, createAccount }, orderDetails) {
  const account = await createAccount();
  const orderId = await buyTickets(account, orderDetails);
  await app.open(account);
  await waitUntilTicketsStored(page, orderId);
  return listOrderTickets(account, orderId);
}

function getQrCode(page) {
  return page.getByRole('img', { name: /^Ticket QR code/ });
}

async function showTickets(page) {
  await page.getByRole('button', { name: 'Show tickets' }).click();
  await expect(getQrCode(page)).toBeVisible();
}

test('an open ticket becomes used when the gate scans it', async ({ page, app, backend, createAccount }) => {
  await openHomeWithTickets({ page, app, createAccount }, { sessionId: backend.openSessionId });
  await showTickets(page);

  await backend.venue.post('/venue/check-ins', { qrPayload: await decodeQrCode(page) });

  await expect(page.getByText(/^Scanned at the gate at/)).toBeVisible();
  await expect(getQrCode(page)).toBeHidden();
});

test("choosing a holder shows that holder's QR code", async ({ page, app, backend, createAccount }) => {
  const tickets = await openHomeWithTickets(
    { page, app, createAccount },
    { sessionId: backend.openSessionId, adultCount: 3 },
  );
  await showTickets(page);

  await page
    .getByRole('tab', { name: /, Valid$/ })
    .last()
    .click();

  await expect(page.getByText('Ticket 4 of 4')).toBeVisible();
  await expect.poll(() => decodeQrCode(page)).toBe(tickets[3].qrPayload);
});

test('brightness is raised only while the QR code is in the foreground', async ({
  page,
  app,
  backend,
  createAccount,
}) => {
  await openHomeWithTickets({ page, app, createAccount }, { sessionId: backend.openSessionId });
  const brightness = expect.poll(() => page.evaluate(() => window.minikent.services.brightness.level));

  await showTickets(page);
  await brightness.toBe(1);
  await app.setIsActive(false);
  await brightness.toBe(0.3);
  await app.setIsActive(true);
  await brightness.toBe(1);
  await page.getByRole('button', { name: 'Close' }).click();
  await brightness.toBe(0.3);
});

test('a stored ticket survives a failed refresh and opens offline five days later', async ({
  page,
  app,
  backend,
  createAccount,
}) => {
  const session = await createFutureSession(backend, 5);
  const [ticket] = await openHomeWithTickets({ page, app, createAccount }, { sessionId: session.id });
  await app.failRequests('/tickets');
  await app.restart();
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();

  await page.clock.setFixedTime(session.startsAt);
  await app.goOffline();
  await app.restart();
  await showTickets(page);

  await expect(page.getByText('Offline · Your ticket still works')).toBeVisible();
  expect(await decodeQrCode(page)).toBe(ticket.qrPayload);
});

test('a stored ticket opens on Wi-Fi that answers no request', async ({ page, app, backend, createAccount }) => {
  const [ticket] = await openHomeWithTickets({ page, app, createAccount }, { sessionId: backend.openSessionId });

  await app.stallRequests('/');
  await app.restart();
  await showTickets(page);

  expect(await decodeQrCode(page)).toBe(ticket.qrPayload);
});

test('a link opens its ticket on a cold start', async ({ page, app, backend, createAccount }) => {
  const account = await createAccount();
  const orderId = await buyTickets(account, { sessionId: backend.openSessionId });

  await app.open(account, { path: `/tickets/${orderId}` });

  await expect(getQrCode(page)).toBeVisible();
});

test.describe('in the dark theme', () => {
  test.use({ colorScheme: 'dark' });

  test('the QR code decodes without inverting its colours', async ({ page, app, backend, createAccount }) => {
    const [ticket] = await openHomeWithTickets({ page, app, createAccount }, { sessionId: backend.openSessionId });

    await showTickets(page);

    expect(await decodeQrCode(page)).toBe(ticket.qrPayload);
  });
});

test.describe('on a phone in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test("a ticket shows the venue's date and time, and expires by the venue's clock", async ({
    page,
    app,
    backend,
    createAccount,
  }) => {
    const date = `${new Date().getFullYear() + 1}-06-12`;
    const { data: session } = await backend.venue.post('/venue/sessions', {
      date,
      startTime: '10:00',
      endTime: '14:00',
      capacity: 10,
    });
    await openHomeWithTickets({ page, app, createAccount }, { sessionId: session.id });
    await app.goOffline();

    await page.clock.setFixedTime(`${date}T10:59:00Z`);
    await app.restart();
    await showTickets(page);
    await expect(page.getByText(/^12 June \d{4}$/)).toBeVisible();
    await expect(page.getByText('10:00–14:00').last()).toBeVisible();

    await page.clock.setFixedTime(`${date}T11:01:00Z`);
    await app.setIsActive(false);
    await app.setIsActive(true);
    await expect(page.getByText('This ticket has expired')).toBeVisible();
  });
});
