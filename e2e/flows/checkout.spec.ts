import { saveCard } from '../../dev/accounts';
import { createOrderBody, getBirthDate } from '../../dev/orders';
import { toTypedDate } from '../../helpers/dates/typedDate';
import { createChildren } from '../support/family';
import { expect, test as baseTest } from '../support/fixtures';
import { openCardForm, selectSession } from '../support/shop';
import { createFutureSession } from '../support/tickets';

const PAY_BUTTON = /^Pay /;
const MAX_TAP_COUNT = 8;
/** Longer than the app's 15 s request timeout. */
const SLOW_PROCESSOR_DELAY_MS = 25_000;

const test = baseTest.extend({
  account: async ({ createAccount }, use) => use(await createAccount()),
  session: async ({ backend }, use) => use(await createFutureSession(backend, 1, { capacity: 50 })),
  openCheckout: ({ app, account, session }, use) =>
    use(async () => {
      const { data: order } = await account.api.post('/orders', createOrderBody({ sessionId: session.id }));
      await app.open(account);
      await app.navigate('Checkout', { orderId: order.id });
    }),
});

async function expectSuccessSheet(page, t, timeout?: number) {
  await expect(page.getByRole('dialog', { name: t('tickets.success.title') })).toBeVisible({ timeout });
}

async function listTickets(account) {
  return (await account.api.get('/tickets')).data.items;
}

test('a returning parent buys for the same children in at most 8 taps from Home', async ({
  page,
  app,
  backend,
  account,
  session,
  t,
}) => {
  const children = await createChildren(backend, account, { Defne: 8, Kerem: 5, Ada: 2 });
  await saveCard(account);
  await app.open(account);
  await page.evaluate(() => {
    window.tapCount = 0;
    document.addEventListener('pointerdown', () => window.tapCount++, true);
  });

  await page.getByRole('button', { name: 'Buy tickets' }).click();
  await selectSession(page, t, session);
  await page.getByRole('button', { name: 'Adult: add one' }).click();
  await page.getByRole('button', { name: 'Checkout' }).click();
  await page.getByRole('button', { name: PAY_BUTTON }).click();

  await expectSuccessSheet(page, t);
  expect(await page.evaluate(() => window.tapCount)).toBeLessThanOrEqual(MAX_TAP_COUNT);
  const memberIds = (await listTickets(account)).map((ticket) => ticket.memberId);
  expect(memberIds).toEqual(expect.arrayContaining(children.map((child) => child.id)));
});

test('a new parent adds a child in the shop and pays in the card form', async ({ page, app, account, session, t }) => {
  await app.open(account);
  await app.navigate('TicketShop');
  await selectSession(page, t, session);

  await page.getByRole('button', { name: 'Checkout' }).click();
  await page.getByRole('button', { name: 'Add my child' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Defne');
  await page.getByLabel('Birth date', { exact: true }).fill(toTypedDate(getBirthDate(8)));
  await page.getByRole('button', { name: 'Add to family' }).click();
  await expect(page.getByRole('button', { name: /Defne.*Child ticket/ })).toBeVisible();
  await page.getByRole('button', { name: 'Checkout' }).click();
  await expect(page.getByText('Defne gets 50 Mino at the gate.')).toBeVisible();
  const cardForm = await openCardForm(page, PAY_BUTTON);
  await cardForm.getByRole('button').click();

  await expectSuccessSheet(page, t);
  expect(await listTickets(account)).toHaveLength(2);
});

test('a declined card shows the reason, and a retry pays', async ({ page, backend, account, openCheckout, t }) => {
  await saveCard(account);
  backend.processor.scriptPayment({ outcome: 'failed', declineReason: 'card_declined' });
  await openCheckout();

  await page.getByRole('button', { name: PAY_BUTTON }).click();
  await expect(page.getByText('Your bank declined the card')).toBeVisible();
  await page.getByRole('button', { name: 'Try again' }).click();

  await expectSuccessSheet(page, t);
  expect(await listTickets(account)).toHaveLength(1);
});

test('a decline in the card form shows the reason in the app', async ({ page, openCheckout }) => {
  await openCheckout();

  const cardForm = await openCardForm(page, PAY_BUTTON);
  await cardForm.getByLabel('Declines').check();
  await cardForm.getByRole('button').click();

  await expect(page.getByText('The card’s balance or limit is too low')).toBeVisible();
});

test('cancelling an abandoned card form frees the seats', async ({ page, account, session, openCheckout }) => {
  await openCheckout();
  await (await openCardForm(page, PAY_BUTTON)).close();

  await page.getByRole('button', { name: 'Cancel payment' }).click();
  await page.getByRole('button', { name: 'Yes, cancel it' }).click();

  await expect(page.getByText('Payment cancelled.')).toBeVisible();
  const { data } = await account.api.get('/sessions', { params: { date: session.date } });
  expect(data.items.find(({ id }) => id === session.id).remainingSeatCount).toBe(50);
});

test('a slow processor leads to "Checking your payment", also after a restart, and charges once', async ({
  page,
  app,
  backend,
  account,
  openCheckout,
  t,
}) => {
  test.slow();
  await saveCard(account);
  const initialPaymentCount = backend.processor.listPayments().length;
  backend.processor.scriptPayment({ outcome: 'paid', delayMs: SLOW_PROCESSOR_DELAY_MS });
  await openCheckout();

  await page.getByRole('button', { name: PAY_BUTTON }).click();
  await expect(page.getByText('Checking your payment')).toBeVisible({ timeout: SLOW_PROCESSOR_DELAY_MS });
  await expect(page.getByRole('button', { name: PAY_BUTTON })).toBeHidden();
  await app.restart();

  await expectSuccessSheet(page, t, 2 * SLOW_PROCESSOR_DELAY_MS);
  expect(backend.processor.listPayments()).toHaveLength(initialPaymentCount + 1);
  expect(await listTickets(account)).toHaveLength(1);
});
