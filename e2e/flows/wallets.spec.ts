import { expect, test } from '../support/fixtures';
import { getBalance, openWallet, postToWristband, startTransfer } from '../support/wallets';

test('a wristband earning appears in the open wallet', async ({ page, app, backend, createAccount }) => {
  const { defne } = await openWallet({ app, backend, createAccount }, { defneBalance: 50 });
  await expect(getBalance(page, 50)).toBeVisible();

  await postToWristband(backend, defne, 12, 'fire-station');

  await expect(getBalance(page, 62)).toContainText('62Mino');
  await expect(page.getByRole('group', { name: 'Fire Station, +12 Mino' })).toBeVisible();
});

test('an earning during the background appears on return', async ({ page, app, backend, createAccount }) => {
  const { defne } = await openWallet({ app, backend, createAccount }, { defneBalance: 50 });
  await expect(getBalance(page, 50)).toBeVisible();

  await app.setIsActive(false);
  await postToWristband(backend, defne, 12);
  await app.setIsActive(true);

  await expect(getBalance(page, 62)).toBeVisible();
});

test('a transfer of 2,5 is refused inline', async ({ page, app, backend, createAccount }) => {
  await openWallet({ app, backend, createAccount }, { defneBalance: 50 });

  await startTransfer(page, '2,5');

  await expect(page.getByRole('alert')).toContainText('Enter a whole number');
  await expect(page.getByRole('button', { name: 'Review transfer' })).toBeDisabled();
});

test('the wallet opens after an offline restart, with transfers disabled', async ({
  page,
  app,
  backend,
  createAccount,
}) => {
  const { defne } = await openWallet({ app, backend, createAccount }, { defneBalance: 50 });
  await expect.poll(() => page.evaluate(() => localStorage.getItem('persist:queryCache'))).toContain('transactions');

  await app.goOffline();
  await app.restart();
  await app.navigate('ChildWallet', { memberId: defne.id });

  await expect(page.getByRole('alert')).toContainText('Offline');
  await expect(getBalance(page, 50)).toBeVisible();
  await expect(page.getByRole('group', { name: '+50 Mino' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Transfer', exact: true })).toBeDisabled();
});

test('scrolling to the end of the history loads older rows', async ({ page, app, backend, createAccount }) => {
  const { defne } = await openWallet({ app, backend, createAccount }, { defneBalance: 50 });
  for (let index = 0; index < 35; index++) await postToWristband(backend, defne, 1);
  await expect(getBalance(page, 85)).toBeVisible();

  await expect(async () => {
    await page.getByRole('group', { name: '+1 Mino' }).last().scrollIntoViewIfNeeded();
    await expect(page.getByRole('group', { name: '+50 Mino' })).toBeVisible({ timeout: 500 });
  }).toPass();
});
