import { expect, test } from '../support/fixtures';
import { openWallet, startTransfer } from '../support/wallets';

test('a transfer of 10 from a balance of 5 is refused inline', async ({ page, app, backend, createAccount }) => {
  await openWallet({ app, backend, createAccount }, { defneBalance: 5 });

  await startTransfer(page, '10');

  await expect(page.getByRole('alert')).toContainText('Defne has 5 Mino. Enter 5 or less.');
  await expect(page.getByRole('button', { name: 'Review transfer' })).toBeDisabled();
});
