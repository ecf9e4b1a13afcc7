import { readEmailedCode } from '../../dev/accounts';
import { getBirthDate } from '../../dev/orders';
import { createEmailAddress, enterEmailedCode, getButton, getField, signInWithPassword } from '../support/account';
import { expect, test } from '../support/fixtures';

const getHomeTab = (page) => page.getByRole('tab', { name: 'Home' });

test('a password sign-in survives a restart', async ({ page, app, createAccount, t }) => {
  await app.open();
  await signInWithPassword(page, t, await createAccount());
  await expect(getHomeTab(page)).toBeVisible();

  await app.restart();

  await expect(getHomeTab(page)).toBeVisible();
});

test('a user signs in with an emailed code', async ({ page, app, backend, createAccount, t }) => {
  const { email } = await createAccount();
  await app.open();

  await getButton(page, 'I already have an account').click();
  await getField(page, 'Email').fill(` ${email.toUpperCase()} `);
  await getButton(page, 'Email me a code').click();
  await enterEmailedCode(page, t, backend, email);

  await expect(getHomeTab(page)).toBeVisible();
});

test('a password reset signs in here and signs the other device out', async ({
  page,
  app,
  backend,
  createAccount,
  t,
}) => {
  const account = await createAccount();
  await app.open();

  await getButton(page, 'I already have an account').click();
  await getField(page, 'Email').fill(account.email);
  await getButton(page, 'Forgot password?').click();
  await getField(page, 'New password').fill('ferry-to-the-theatre');
  await getButton(page, 'Email me a code').click();
  await enterEmailedCode(page, t, backend, account.email);

  await expect(getHomeTab(page)).toBeVisible();
  expect((await account.api.get('/me', { validateStatus: null })).status).toBe(401);
});

test('a revoked token returns the user to sign-in', async ({ page, app, createAccount }) => {
  const account = await createAccount();
  await app.open(account);
  await expect(getButton(page, 'Buy tickets')).toBeVisible();

  await account.api.post('/auth/logout');
  await app.setIsActive(false);
  await app.setIsActive(true);

  await expect(getButton(page, 'I already have an account')).toBeVisible();
});

test('signing out revokes the token', async ({ page, app, createAccount }) => {
  const account = await createAccount();
  await app.open(account);
  await app.navigate('Profile');

  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(getButton(page, 'Create account')).toBeVisible();
  await expect.poll(async () => (await account.api.get('/me', { validateStatus: null })).status).toBe(401);
});

test('a user changes their email with a code sent to the new address', async ({
  page,
  app,
  backend,
  createAccount,
  t,
}) => {
  const account = await createAccount();
  const email = createEmailAddress();
  await app.open(account);
  await app.navigate('Profile');

  await getButton(page, 'Change email').click();
  await getField(page, 'New email').fill(email);
  await getField(page, 'Password').fill(account.password);
  await getButton(page, 'Send code').click();
  await enterEmailedCode(page, t, backend, email);

  await expect(getButton(page, 'Edit profile')).toBeVisible();
  await expect(page.getByText(email)).toBeVisible();
});

test('the export reaches the share sheet as JSON', async ({ page, app, createAccount }) => {
  const account = await createAccount();
  await account.api.post('/members', { name: 'Defne', birthDate: getBirthDate(8) });
  await app.open(account);
  await app.navigate('Profile');

  await page.getByRole('button', { name: 'Export my data' }).click();

  await expect
    .poll(() => page.evaluate(() => window.minikent.services.fileSharing.sharedFiles[0]))
    .toMatchObject({
      fileName: expect.stringMatching(/^minikent-.*\.json$/),
      value: {
        user: { email: account.email },
        members: expect.arrayContaining([expect.objectContaining({ name: 'Defne' })]),
      },
    });
});

test('the web page deletes an account without the app', async ({ page, backend, createAccount }) => {
  const account = await createAccount();
  await page.goto(`${backend.apiUrl}/delete-account`);

  await page.getByLabel('Your account’s email').fill(account.email);
  await getButton(page, 'Email me a code').click();
  await page.getByLabel('6-digit code').waitFor();
  await page.getByLabel('6-digit code').fill(await readEmailedCode(backend, account.email));
  await getButton(page, 'Continue').click();
  await getButton(page, 'Delete for good').click();

  await expect(page.getByRole('heading', { name: 'Your account was deleted' })).toBeVisible();
  expect((await account.api.get('/me', { validateStatus: null })).status).toBe(401);
});
