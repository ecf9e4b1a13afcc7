import { saveCard } from '../../dev/accounts';
import { addAdult } from '../support/family';
import { expect, test } from '../support/fixtures';
import { chargePaymentCode, scanPaymentCode } from '../support/purchases';
import { openCardForm } from '../support/shop';

async function openWithSavedCard({ app, createAccount }) {
  const account = await createAccount();
  await saveCard(account);
  await app.open(account, { path: '/pay' });
}

test('a parent adds a card, pays and opens the receipt', async ({ page, app, backend, createAccount }) => {
  await app.open(await createAccount(), { path: '/pay' });
  await (await openCardForm(page, 'Add a card')).getByRole('button').click();
  await expect(page.getByText('Card saved')).toBeVisible();

  const items = [{ name: 'Simit', qty: 2, unitPriceTRY: 17.5 }];
  const { data: purchase } = await chargePaymentCode(backend, await scanPaymentCode(page), 35, { items });

  await expect(page.getByText('Paid ₺35.00')).toBeVisible();
  await page.getByRole('button', { name: /Square Café/ }).click();
  await expect(page.getByText(purchase.receiptNumber)).toBeVisible();
  await expect(page.getByText('2 × ₺17.50')).toBeVisible();
});

test('a used code is replaced by one that pays again', async ({ page, app, backend, createAccount }) => {
  await openWithSavedCard({ app, createAccount });
  await chargePaymentCode(backend, await scanPaymentCode(page), 10);
  await expect(page.getByText('Paid ₺10.00')).toBeVisible();

  await chargePaymentCode(backend, await scanPaymentCode(page), 20);

  await expect(page.getByText('Paid ₺20.00')).toBeVisible();
});

test('the code renews itself before it expires', async ({ page, app, createAccount }) => {
  await page.clock.install();
  await openWithSavedCard({ app, createAccount });
  const firstPayload = await scanPaymentCode(page);

  await page.clock.fastForward(46_000);

  await expect.poll(() => scanPaymentCode(page)).not.toBe(firstPayload);
});

test('the payment code scans in the dark theme', async ({ page, app, backend, createAccount }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await openWithSavedCard({ app, createAccount });

  const { data: purchase } = await chargePaymentCode(backend, await scanPaymentCode(page), 10);

  expect(purchase.status).toBe('captured');
});

test("an adult's code appears when the account owner saves a card", async ({ page, app, createAccount }) => {
  const [owner, adult] = [await createAccount(), await createAccount({ displayName: 'Ayşe' })];
  await addAdult(owner, adult);
  await app.open(adult, { path: '/pay' });
  await expect(page.getByText('We’ve asked them to add a card')).toBeVisible();

  await saveCard(owner);

  await expect(page.getByRole('img', { name: 'Payment QR code' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Change' })).toBeHidden();
});

test('removing the only card takes the code away', async ({ page, app, createAccount }) => {
  await openWithSavedCard({ app, createAccount });

  await page.getByRole('button', { name: 'Change' }).click();
  await page.getByRole('button', { name: 'Remove Visa' }).click();
  await page.getByRole('button', { name: 'Remove card' }).click();
  await expect(page.getByText('No saved cards')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('Leave your wallet in the bag')).toBeVisible();
});
