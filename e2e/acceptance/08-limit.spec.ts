import { saveCard } from '../../dev/accounts';
import { addAdult } from '../support/family';
import { expect, test } from '../support/fixtures';
import { chargeAccount, chargePaymentCode, scanPaymentCode } from '../support/purchases';

test('a ₺30 purchase after ₺180 of a ₺200 limit is declined', async ({ page, app, backend, createAccount }) => {
  const [owner, adult] = [await createAccount(), await createAccount({ displayName: 'Ayşe' })];
  await saveCard(owner);
  await addAdult(owner, adult, { spendLimitDaily: 200 });
  await chargeAccount(backend, adult, 180);
  await app.open(adult, { path: '/pay' });

  const response = await chargePaymentCode(backend, await scanPaymentCode(page), 30);

  expect([response.status, response.data.message]).toEqual([422, 'Daily limit reached']);
  await expect(page.getByRole('alert')).toContainText('Daily limit reached');
  await expect(page.getByText('₺180.00 of ₺200.00 spent')).toBeVisible();
});
