import { saveCard } from '../../dev/accounts';
import { openControlPage } from '../support/controlPage';
import { addChild } from '../support/family';
import { expect, test } from '../support/fixtures';
import { chargeAccount } from '../support/purchases';

test('the control page shows an emailed code', async ({ page, backend, createAccount }) => {
  const account = await createAccount();

  const controlPage = await openControlPage(page, backend);

  await expect(controlPage.page.getByRole('article').filter({ hasText: account.email })).toContainText(/\d{6}/);
});

test('the control page releases a wristband', async ({ page, backend, createAccount }) => {
  const { wristbandCode } = await addChild(backend, await createAccount());
  const controlPage = await openControlPage(page, backend);

  await controlPage.submit('Exit', { wristbandCode });

  expect((await controlPage.submit('Station', { wristbandCode })).body.code).toBe('wristband_not_linked');
});

test('the control page refunds a purchase', async ({ page, backend, createAccount }) => {
  const account = await createAccount();
  await saveCard(account);
  const { id } = await chargeAccount(backend, account, 30);
  const controlPage = await openControlPage(page, backend);

  expect((await controlPage.submit('Refund', { id })).body.status).toBe('refunded');
});

test('the control page declines the next payment', async ({ page, backend, createAccount }) => {
  const account = await createAccount();
  await saveCard(account);
  const controlPage = await openControlPage(page, backend);

  await controlPage.page.getByLabel('Outcome').selectOption('failed');
  await controlPage.submit('Next payment');

  expect((await chargeAccount(backend, account, 30)).status).toBe('declined');
});

for (const kind of ['event', 'promotion']) {
  test(`the control page publishes a new ${kind} to the inbox`, async ({ page, backend, createAccount }) => {
    const account = await createAccount({ marketingConsent: true });
    const controlPage = await openControlPage(page, backend);

    await controlPage.page.getByLabel('Kind').selectOption(kind);
    await controlPage.submit('Publish', { titleEn: 'Puppet Show' });

    await expect
      .poll(async () => (await account.api.get('/notifications')).data.items[0]?.title)
      .toContain('Puppet Show');
  });
}
