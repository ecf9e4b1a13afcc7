import { expect, test } from '../support/fixtures';
import { getBalance, openWallet, startTransfer } from '../support/wallets';

test('a transfer of 20 from 50 to 10 leaves 30 each and shows in both histories', async ({
  page,
  app,
  backend,
  createAccount,
}) => {
  const { kerem } = await openWallet({ app, backend, createAccount }, { defneBalance: 50, keremBalance: 10 });

  await startTransfer(page, '20');
  await page.getByRole('button', { name: 'Review transfer' }).click();
  await page.getByRole('button', { name: 'Send 20 Mino' }).click();

  await expect(getBalance(page, 30)).toContainText('30Mino');
  await expect(page.getByRole('group', { name: 'To Kerem, −20 Mino' })).toBeVisible();
  await app.navigate('ChildWallet', { memberId: kerem.id });
  await expect(page.getByRole('group', { name: 'From Defne, +20 Mino' })).toBeVisible();
  await expect(getBalance(page, 30)).toBeVisible();
});
