import { buyTickets, getBirthDate } from '../../dev/orders';
import { enterEmailedCode, fillSignUpSteps, getButton, getField, signInWithPassword } from '../support/account';
import { expect, test } from '../support/fixtures';

test('after the owner confirms deletion, the account is gone and the app starts empty', async ({
  page,
  app,
  backend,
  createAccount,
  t,
}) => {
  const account = await createAccount();
  const { data: child } = await account.api.post('/members', { name: 'Defne', birthDate: getBirthDate(8) });
  await buyTickets(account, { sessionId: backend.openSessionId, holders: [{ memberId: child.id }] });
  await app.open(account);

  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(page, 'Delete account').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByText('Profiles and Minos are deleted: Defne')).toBeVisible();
  await expect(sheet.getByText('1 unused ticket is cancelled without a refund')).toBeVisible();
  await sheet.getByRole('button', { name: 'Delete account' }).click();
  await getField(page, 'Password').fill(account.password);
  await getButton(page, 'Delete for good').click();

  await signInWithPassword(page, t, account);
  await expect(page.getByText(/That email and password don’t match/)).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Defne|Elif/);

  await getButton(page, 'Email me a code').click();
  await enterEmailedCode(page, t, backend, account.email);
  await expect(page.getByText(/This email has no account yet/)).toBeVisible();
  await fillSignUpSteps(page, t);

  await expect(page.getByText(/No tickets yet/)).toBeVisible();
  await page.getByRole('tab', { name: 'Family' }).click();
  await expect(getButton(page, 'Add child').first()).toBeVisible();
  await expect(page.getByText('Defne')).toHaveCount(0);
});
