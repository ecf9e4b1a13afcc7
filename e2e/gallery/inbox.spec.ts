import { runSql } from '../../dev/databases';
import { buyTickets } from '../../dev/orders';
import { addCalendarDays, toVenueDate } from '../../helpers/dates/venueTime';
import { expect, test } from '../support/gallery';
import { publishEvent, waitUntilBroadcastsSent } from '../support/inbox';
import { createFutureSession } from '../support/tickets';

test.beforeEach(waitUntilBroadcastsSent);

test('inbox and promotions', async ({ page, app, backend, createAccount, capture, t, language }) => {
  const account = await createAccount({ marketingConsent: true });
  const today = toVenueDate(new Date());
  const promotionTitle = { tr: 'Yarıyıl tatilinde iki kat Mino', en: 'Double Minos all winter break' };
  const eventTitle = { tr: 'Şehir Geçidi', en: 'City Parade' };

  await app.open(account, { path: '/inbox' });
  await expect(page.getByText(t('inbox.empty.title'))).toBeVisible();
  await capture('inbox', 'empty');

  const { data: promotion } = await backend.venue.post('/venue/promotions', {
    title: promotionTitle,
    body: {
      tr: 'Tatil boyunca her meslek iki kat Mino kazandırır. Minolar bilekliğe kendiliğinden yüklenir.',
      en: 'Every job pays twice during the break. The Minos go straight to the wristband.',
    },
    startDate: today,
    endDate: addCalendarDays(today, 11),
  });
  await expect(page.getByRole('button', { name: promotionTitle[language] })).toBeVisible();
  await runSql(
    backend.databaseUrl,
    `UPDATE notifications SET sent_at = sent_at - interval '3 days', read_at = now() WHERE user_id = $1`,
    [account.id],
  );
  const orderId = await buyTickets(account, { sessionId: (await createFutureSession(backend, 3)).id });
  await backend.venue.post(`/venue/orders/${orderId}/refund`, { reason: 'Requested at the box office' });
  await publishEvent(backend, eventTitle);
  await expect(page.getByRole('button', { name: eventTitle[language] })).toBeVisible();
  await capture('inbox', 'content');

  await app.restart({ notificationPermission: 'denied' });
  await page.getByText(t('inbox.promotion.seeOffer')).scrollIntoViewIfNeeded();
  await capture('home', 'promotion');
  await app.navigate('Inbox');
  await expect(page.getByText(t('inbox.permission.title'))).toBeVisible();
  await capture('inbox', 'permission-denied');

  await page.getByRole('button', { name: promotionTitle[language] }).click();
  await expect(page.getByRole('heading', { name: promotionTitle[language] })).toBeVisible();
  await capture('promotion', 'content');
  await backend.venue.delete(`/venue/promotions/${promotion.id}`);
  await expect(page.getByText(t('inbox.promotion.ended.title'))).toBeVisible();
  await capture('promotion', 'ended');

  await app.goOffline();
  await app.restart({ notificationPermission: 'granted' });
  await app.navigate('Inbox');
  await capture('inbox', 'offline');
});

test('an inbox that does not load', async ({ page, app, createAccount, capture, t }) => {
  await app.stallRequests('/notifications');
  await app.open(await createAccount(), { path: '/inbox' });
  await expect(page.getByRole('progressbar', { name: t('ui.loading') })).toBeVisible();
  await capture('inbox', 'loading');

  await app.failRequests('/notifications');
  await app.restart();
  await app.navigate('Inbox');
  await expect(page.getByRole('button', { name: t('ui.tryAgain') })).toBeVisible();
  await capture('inbox', 'error');
});
