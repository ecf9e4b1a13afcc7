import { saveCard } from '../../dev/accounts';
import { createOrderBody, getBirthDate } from '../../dev/orders';
import { toTypedDate } from '../../helpers/dates/typedDate';
import { addAdult, createChildren } from '../support/family';
import { expect, test } from '../support/gallery';
import { openCardForm, selectSession } from '../support/shop';
import { createFutureSession } from '../support/tickets';

test('ticket shop', async ({ page, app, backend, createAccount, capture, t }) => {
  const session = await createFutureSession(backend, 2, { startTime: '20:30', endTime: '22:30', capacity: 4 });
  const account = await createAccount();
  await createChildren(backend, account, { Defne: 8, 'Muhammed Mustafa Kerem': 5, Ada: 2 });
  await app.open(account);
  await app.navigate('TicketShop');
  await selectSession(page, t, session);
  await page.getByRole('button', { name: t('ui.nextMonth') }).scrollIntoViewIfNeeded();
  await capture('ticket-shop', 'content');

  await page
    .getByRole('button', { name: t('ui.increase', { label: '' }) })
    .first()
    .click();
  const emptyHolder = page.getByRole('button', { name: t('shop.holders.choose') });
  await emptyHolder.evaluate((element) => element.scrollIntoView());
  await capture('ticket-shop', 'holders');

  await emptyHolder.click();
  await capture('ticket-shop', 'holder-sheet');
  await page.getByRole('button', { name: t('shop.holders.guest') }).click();
  await page.getByLabel(t('shop.holders.guestBirthDate')).fill('01.01.2001');
  await page.getByRole('button', { name: t('shop.holders.saveGuest') }).click();
  await capture('ticket-shop', 'guest-age-error');
  await page.getByLabel(t('shop.holders.guestBirthDate')).fill(toTypedDate(getBirthDate(7)));
  await page.getByRole('button', { name: t('shop.holders.saveGuest') }).click();

  await page.getByRole('button', { name: t('shop.toCheckout') }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('ticket-shop', 'session-full');
  await page.getByRole('button', { name: t('shop.failed.chooseSession') }).click();

  const decreaseButton = page.getByRole('button', { name: t('ui.decrease', { label: '' }) }).first();
  while (await decreaseButton.isEnabled()) await decreaseButton.click();
  await page.getByText(t('shop.rules.childRequired')).scrollIntoViewIfNeeded();
  await capture('ticket-shop', 'child-required');

  await app.goOffline();
  await page.getByText(t('shop.offline')).scrollIntoViewIfNeeded();
  await capture('ticket-shop', 'offline');
});

test('ticket shop for an invited adult', async ({ page, app, createAccount, capture, t }) => {
  const [parent, adult] = [await createAccount(), await createAccount()];
  await addAdult(parent, adult);
  await app.open(adult);
  await app.navigate('TicketShop');
  await expect(page.getByText(t('shop.parentsOnly.title'))).toBeVisible();
  await capture('ticket-shop', 'adult');
});

test('ticket shop without data', async ({ page, app, createAccount, capture, t }) => {
  await app.open(await createAccount());
  await app.failRequests('/ticket-types');
  await app.navigate('TicketShop');
  await expect(page.getByRole('button', { name: t('ui.tryAgain') })).toBeVisible();
  await capture('ticket-shop', 'error');

  await app.stallRequests('/ticket-types');
  await app.restart();
  await app.navigate('TicketShop');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('ticket-shop', 'loading');
});

test('checkout', async ({ page, app, backend, createAccount, capture, t }) => {
  const session = await createFutureSession(backend, 1, { capacity: 50 });
  const account = await createAccount();
  const holders = (await createChildren(backend, account, { Defne: 8, Kerem: 5 })).map(({ id }) => ({ memberId: id }));
  await saveCard(account);
  const { data: order } = await account.api.post(
    '/orders',
    createOrderBody({ sessionId: session.id, holders, adultCount: 2 }),
  );
  const payButton = page.getByRole('button', { name: /₺/ });
  await app.open(account);
  await app.navigate('Checkout', { orderId: order.id });
  await expect(payButton).toBeVisible();
  await capture('checkout', 'content');
  await app.goOffline();
  await expect(payButton).toBeDisabled();
  await capture('checkout', 'offline');
  await app.goOnline();

  backend.processor.scriptPayment({ outcome: 'failed', declineReason: 'card_declined' });
  await payButton.click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('checkout', 'declined');

  await (await openCardForm(page, t('shop.checkout.useAnotherCard'))).close();
  await expect(page.getByText(t('shop.pending.formTitle'))).toBeVisible();
  await capture('checkout', 'card-form-open');
  await page.getByRole('button', { name: t('shop.pending.cancel') }).click();
  await capture('checkout', 'cancel-sheet');
  await page.getByRole('button', { name: t('shop.pending.confirmCancel') }).click();
  await expect(page.getByText(t('shop.checkout.cancelled'))).toBeVisible();
  await capture('checkout', 'cancelled');

  const { data: draft } = await account.api.post('/orders', createOrderBody({ sessionId: session.id, holders }));
  await app.navigate('Checkout', { orderId: draft.id });
  await expect(page.getByText(t('shop.checkout.cancelled'))).toBeHidden();
  await backend.venue.patch(`/venue/sessions/${session.id}`, { capacity: 1 });
  await payButton.click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('checkout', 'session-full');
  await page.keyboard.press('Escape');
  await payButton.click();
  await expect(page.getByText(t('errors.session_full'))).toBeVisible();
  await capture('checkout', 'retry-refused');

  await backend.venue.patch(`/venue/sessions/${session.id}`, { capacity: 50 });
  backend.processor.scriptPayment({ outcome: 'review' });
  await payButton.click();
  await expect(page.getByText(t('shop.pending.title'))).toBeVisible();
  await capture('checkout', 'checking');

  await app.navigate('TicketShop');
  await expect(page.getByText(t('shop.pending.banner'))).toBeVisible();
  await capture('ticket-shop', 'payment-pending');
  await app.navigate('OrderReceipt', { orderId: order.id });
  await expect(page.getByText(t('tickets.orders.failedTitle'))).toBeVisible();
  await capture('order-receipt', 'failed');
});
