import { buyTickets, getBirthDate } from '../../dev/orders';
import { runSql } from '../../dev/databases';
import { addCalendarDays, toVenueDate, toVenueTime } from '../../helpers/dates/venueTime';
import { addAdult, addChild, createChildren } from '../support/family';
import { expect, test } from '../support/gallery';
import { createJobItem, savePlan } from '../support/plan';
import { createFutureSession, listOrderTickets, moveSessionBack } from '../support/tickets';

function toHolders(children) {
  return children.map((child) => ({ memberId: child.id }));
}

/** Buys one used, one expired and one refunded order, and returns the ids of the last two. */
async function createOrderHistory(backend, account, holders) {
  const usedSession = await createFutureSession(backend, 1);
  const usedOrderId = await buyTickets(account, { sessionId: usedSession.id, holders, adultCount: 2 });
  await moveSessionBack(backend, usedSession.id, 23);
  await runSql(
    backend.databaseUrl,
    `UPDATE tickets SET status = 'used', used_at = $2::timestamptz - interval '23 days' WHERE order_id = $1`,
    [usedOrderId, usedSession.startsAt],
  );

  const expiredSession = await createFutureSession(backend, 1);
  const expiredOrderId = await buyTickets(account, { sessionId: expiredSession.id, holders });
  await moveSessionBack(backend, expiredSession.id, 60);

  const refundedOrderId = await buyTickets(account, { sessionId: (await createFutureSession(backend, 9)).id });
  await backend.venue.post(`/venue/orders/${refundedOrderId}/refund`, { reason: 'Requested at the box office' });
  return { expiredOrderId, refundedOrderId };
}

/** Plans the fire station's next start, today if one is left and otherwise tomorrow. */
async function planNextActivity(account, memberId) {
  const { data: activities } = await account.api.get('/activities');
  const { id, startTimes } = activities.items.find((activity) => activity.id === 'fire-station');
  const now = Date.now();
  const startTimeToday = startTimes.find((startTime) => startTime > toVenueTime(now));
  const date = addCalendarDays(toVenueDate(now), startTimeToday ? 0 : 1);
  await savePlan(account, [createJobItem(id, startTimeToday ?? startTimes[0], { id: memberId })], date);
}

test('a family on its visit day', async ({ page, app, backend, createAccount, capture, t }) => {
  const account = await createAccount();
  const holders = toHolders([
    await addChild(backend, account, { name: 'Defne', avatarId: 'child-1', balance: 85 }),
    await addChild(backend, account, { name: 'Kerem', avatarId: 'child-2', age: 5, balance: 45 }),
  ]);
  const { expiredOrderId, refundedOrderId } = await createOrderHistory(backend, account, holders);
  const orderId = await buyTickets(account, { sessionId: backend.openSessionId, holders, adultCount: 2 });
  const qrCode = page.getByRole('img', { name: t('tickets.pager.qrCode', { holder: '' }).trim() });

  await planNextActivity(account, holders[0].memberId);

  await app.open(account);
  await expect(page.getByText(t('home.visit.todaysTickets'))).toBeVisible();
  await capture('home', 'visit-today');
  await page.getByText(t('home.shortcuts.eventsHint')).scrollIntoViewIfNeeded();
  await capture('home', 'scrolled');

  await app.navigate('Tickets', { paidOrderId: orderId });
  await expect(page.getByText(t('tickets.success.title'))).toBeVisible();
  await capture('tickets', 'payment-succeeded');
  await page.getByRole('button', { name: t('tickets.success.seeTickets') }).click();
  await capture('tickets', 'content');
  await page.getByRole('button', { name: t('tickets.orders.title') }).scrollIntoViewIfNeeded();
  await capture('tickets', 'past');

  await page.getByRole('button', { name: t('tickets.orders.title') }).click();
  await expect(page.getByText(t('tickets.orders.status.paid')).first()).toBeVisible();
  await capture('orders', 'content');
  await app.navigate('OrderReceipt', { orderId });
  await expect(page.getByText(t('tickets.orders.number'))).toBeVisible();
  await capture('order-receipt', 'paid');
  await app.navigate('OrderReceipt', { orderId: refundedOrderId });
  await expect(page.getByText(t('tickets.orders.refundedBody'))).toBeVisible();
  await capture('order-receipt', 'refunded');

  await app.navigate('TicketPager', { orderId: refundedOrderId });
  await expect(page.getByText(t('tickets.notice.refunded.title'))).toBeVisible();
  await capture('ticket-pager', 'refunded');
  await app.navigate('TicketPager', { orderId: expiredOrderId });
  await expect(page.getByText(t('tickets.notice.expired.title')).first()).toBeVisible();
  await capture('ticket-pager', 'expired');
  await app.navigate('TicketPager', { orderId });
  await expect(qrCode).toBeVisible();
  await capture('ticket-pager', 'valid');
  const [ticket] = await listOrderTickets(account, orderId);
  await backend.venue.post('/venue/check-ins', { qrPayload: ticket.qrPayload });
  await expect(qrCode).toBeHidden();
  await capture('ticket-pager', 'used');

  await app.goOffline();
  await app.restart();
  await expect(page.getByText(t('common.offline.title'), { exact: true })).toBeVisible();
  await capture('home', 'offline');
  await app.navigate('Tickets');
  await capture('tickets', 'offline');
  await app.navigate('TicketPager', { orderId });
  await expect(qrCode).toBeVisible();
  await capture('ticket-pager', 'offline');
});

test('a new account', async ({ page, app, createAccount, capture, t }) => {
  await app.stallRequests('/tickets');
  await app.open(await createAccount());
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('home', 'loading');
  await app.navigate('Tickets');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('tickets', 'loading');

  await app.failRequests('/tickets');
  await app.restart();
  await expect(page.getByRole('button', { name: t('ui.tryAgain') })).toBeVisible();
  await capture('home', 'error');
  await app.navigate('Tickets');
  await expect(page.getByRole('button', { name: t('ui.tryAgain') })).toBeVisible();
  await capture('tickets', 'error');

  await app.restoreRequests();
  await page.getByRole('button', { name: t('ui.tryAgain') }).click();
  await expect(page.getByText(t('tickets.empty.title'), { exact: true })).toBeVisible();
  await capture('tickets', 'empty');
  await app.navigate('Home');
  await expect(page.getByText(t('home.prompt.firstVisit.title'))).toBeVisible();
  await capture('home', 'empty');
  await app.navigate('Orders');
  await expect(page.getByText(t('tickets.orders.emptyTitle'))).toBeVisible();
  await capture('orders', 'empty');
  await app.navigate('TicketPager', { orderId: crypto.randomUUID() });
  await expect(page.getByText(t('common.unavailable.title'))).toBeVisible();
  await capture('ticket-pager', 'unavailable');
});

test('a large family with a visit ahead', async ({ page, app, backend, createAccount, capture, t }) => {
  const account = await createAccount({ displayName: 'Şehrazat-Nurcihan Büyükkaragözoğlu' });
  const children = await createChildren(backend, account, {
    'Muhammed Alparslan Büyükkaragözoğlu': 12,
    Zeynep: 10,
    Gökçenur: 9,
    Ali: 7,
    Ece: 6,
    Çağan: 4,
  });
  const holders = [...toHolders(children), { birthDate: getBirthDate(9) }];
  const orderId = await buyTickets(account, {
    sessionId: (await createFutureSession(backend, 6)).id,
    holders,
    adultCount: 13,
  });

  await app.open(account);
  await expect(page.getByRole('button', { name: t('home.visit.showTickets') })).toBeVisible();
  await capture('home', 'large-family');
  await app.navigate('Tickets');
  await capture('tickets', 'large-family');
  await app.navigate('TicketPager', { orderId });
  await capture('ticket-pager', 'large-family');

  const adult = await createAccount({ displayName: 'Mert Yılmaz' });
  await addAdult(account, adult, { canViewChildIds: [children[1].id] });
  await page.evaluate(() => localStorage.clear());
  await app.open(adult);
  await expect(page.getByRole('button', { name: t('home.visit.showTickets') })).toBeVisible();
  await capture('home', 'adult');
  await app.navigate('Tickets');
  await capture('tickets', 'adult');
});

test('a restart after a screen fails to render', async ({ page, app, backend, createAccount, capture, t }) => {
  await app.open(await createAccount());
  await expect(page.getByRole('heading', { name: /, Elif$/ })).toBeVisible();
  await page.route(`${backend.apiUrl}/me`, async (route) => route.fulfill({ response: await route.fetch(), json: {} }));
  await app.setIsActive(false);
  await app.setIsActive(true);
  await expect(page.getByText(t('common.crash.title'))).toBeVisible();
  await capture('app', 'render-error');

  await app.restoreRequests();
  await page.getByRole('button', { name: t('common.crash.restart') }).click();

  await expect(page.getByRole('heading', { name: /, Elif$/ })).toBeVisible();
});
