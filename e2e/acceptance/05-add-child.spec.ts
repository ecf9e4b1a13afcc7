import { createWristbandCode } from '../support/family';
import { expect, test } from '../support/fixtures';

test('a child added to an empty family has a wallet with a balance of 0', async ({ page, app, createAccount }) => {
  const wristbandCode = createWristbandCode();
  await app.open(await createAccount());

  await page.getByRole('tab', { name: 'Family' }).click();
  await page.getByRole('button', { name: 'Add child' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Defne');
  await page.getByRole('textbox', { name: 'Birth date' }).pressSequentially(`1405${new Date().getFullYear() - 8}`);
  await page.getByRole('textbox', { name: 'Wristband code' }).fill(wristbandCode.toLowerCase());
  await page.getByRole('button', { name: 'Add to family' }).click();
  await page.getByRole('button', { name: `Wristband ${wristbandCode}` }).click();

  await expect(page.getByRole('heading', { name: 'Defne’s wallet' })).toBeVisible();
  await expect(page.getByRole('group', { name: /\b0 Mino/ })).toBeVisible();
});
