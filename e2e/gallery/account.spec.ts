import { readEmailedCode, saveCard } from '../../dev/accounts';
import { buyTickets, getBirthDate } from '../../dev/orders';
import { createEmailAddress, enterEmailedCode, getButton, getField } from '../support/account';
import { expect, test } from '../support/gallery';

async function createFullFamily(createAccount, backend) {
  const owner = await createAccount();
  const adult = await createAccount({ displayName: 'Ayşe Hanımefendi Karaosmanoğlu Yılmaz' });
  await owner.api.patch('/me', { phone: '0555 010 24 18' });
  for (const [index, name] of ['Defne', 'Kerem'].entries()) {
    await owner.api.post('/members', { name, birthDate: getBirthDate(8 - index), avatarId: `child-${index + 1}` });
  }
  const { data: invite } = await owner.api.post('/invites', {
    role: 'adult',
    spendLimitDaily: 200,
    canViewChildIds: [],
  });
  await adult.api.post('/invites/accept', { code: invite.code });
  await adult.api.patch('/me', { avatarId: 'adult-3' });
  await saveCard(owner);
  await buyTickets(owner, { sessionId: backend.openSessionId, adultCount: 2 });
  return { owner, adult };
}

test('welcome and sign-up', async ({ page, app, capture, t }) => {
  await app.open();
  await capture('welcome', 'content');

  await getButton(page, t('auth.signUp.title')).click();
  await getField(page, t('auth.fields.name')).waitFor();
  await capture('sign-up-account', 'empty');
  await getField(page, t('auth.fields.email')).fill('elif.yılmaz@example');
  await getButton(page, t('auth.signUp.continue')).click();
  await expect(page.getByText(t('auth.validation.nameRequired'))).toBeVisible();
  await capture('sign-up-account', 'error');

  await getField(page, t('auth.fields.name')).fill('Elif Yılmaz');
  await getField(page, t('auth.fields.email')).fill(createEmailAddress());
  await getField(page, t('auth.fields.password')).fill('tram-to-the-bakery');
  await getButton(page, t('auth.signUp.continue')).click();
  await page.getByRole('checkbox').waitFor();
  await capture('sign-up-consent', 'content');
  await getButton(page, t('auth.signUp.continue')).click();
  await expect(page.getByText(t('auth.validation.termsRequired'))).toBeVisible();
  await expect(page.getByRole('checkbox')).toBeInViewport();
  await capture('sign-up-consent', 'error');

  await getButton(page, t('auth.legal.privacy')).click();
  await page.getByText(/KVKK/).waitFor();
  await capture('legal-document', 'content');
  await getButton(page, t('ui.back')).click();

  await page.getByRole('checkbox').click();
  await getButton(page, t('auth.signUp.continue')).click();
  await getField(page, t('auth.code.label')).fill('4827');
  await capture('sign-up-code', 'content');
});

test('sign-in and password reset', async ({ page, app, backend, capture, t }) => {
  const email = createEmailAddress();
  await app.open();
  await getButton(page, t('auth.welcome.signIn')).click();
  await getField(page, t('auth.fields.email')).waitFor();
  await capture('sign-in', 'empty');

  await getField(page, t('auth.fields.email')).fill(email);
  await getField(page, t('auth.fields.password')).fill('not the password');
  await app.goOffline();
  await capture('sign-in', 'offline');
  await app.goOnline();
  await getButton(page, t('auth.signIn.submit')).click();
  await page.getByText(t('errors.invalid_credentials')).scrollIntoViewIfNeeded();
  await capture('sign-in', 'error');

  await getButton(page, t('auth.signIn.forgotPassword')).click();
  await getField(page, t('auth.fields.newPassword')).waitFor();
  await capture('password-reset', 'content');
  await getButton(page, t('ui.back')).click();

  await getButton(page, t('auth.signIn.sendCode')).click();
  const code = await readEmailedCode(backend, email);
  await getField(page, t('auth.code.label')).fill(code === '000000' ? '000001' : '000000');
  await page.getByText(t('errors.email_code_incorrect')).waitFor();
  await capture('sign-in-code', 'error');
  await enterEmailedCode(page, t, backend, email);
  await page.getByText(t('errors.signup_required')).waitFor();
  await capture('sign-up-account', 'after-sign-in');

  await app.goOffline();
  await app.restart();
  await capture('welcome', 'offline');
  await app.navigate('LegalDocument', { documentId: 'terms' });
  await getButton(page, t('ui.tryAgain')).waitFor();
  await capture('legal-document', 'offline');
});

test('profile', async ({ page, app, backend, createAccount, capture, t }) => {
  const { owner } = await createFullFamily(createAccount, backend);
  const sheet = page.getByRole('dialog');
  await app.open(owner, { notificationPermission: 'denied' });
  await app.navigate('Profile');
  await page.getByText(t('profile.contact.title')).waitFor();
  await capture('profile', 'content');

  await page.getByRole('button', { name: t('profile.language.title') }).click();
  await capture('profile', 'language');
  await page.keyboard.press('Escape');
  await sheet.waitFor({ state: 'hidden' });

  await page.getByRole('switch', { name: t('profile.consents.eventAlertsEnabled') }).click();
  await getButton(page, t('inbox.permission.openSettings')).scrollIntoViewIfNeeded();
  await capture('profile', 'permission-denied');
  await page
    .getByRole('button')
    .filter({ hasText: /İstanbul/ })
    .scrollIntoViewIfNeeded();
  await capture('profile', 'account-and-contact');

  await getButton(page, t('profile.signOut.title')).click();
  await capture('profile', 'sign-out');
  await getButton(page, t('ui.cancel')).click();

  await getButton(page, t('profile.deletion.title')).click();
  await getButton(page, t('profile.deletion.exportFirst')).waitFor();
  await capture('delete-account', 'summary');
  await sheet.getByRole('button', { name: t('profile.deletion.title') }).click();
  await getField(page, t('auth.fields.password')).fill('not the password');
  await getButton(page, t('profile.deletion.submit')).click();
  await page.getByText(t('errors.incorrect_password')).waitFor();
  await capture('delete-account', 'wrong-password');
  await getButton(page, t('profile.deletion.useCode')).click();
  await getField(page, t('auth.code.label')).waitFor();
  await capture('delete-account', 'code');

  for (const [routeName, screenName, fieldLabel] of [
    ['EditProfile', 'edit-profile', t('profile.edit.phone')],
    ['ChangeEmail', 'change-email', t('profile.changeEmail.newEmail')],
    ['ChangePassword', 'change-password', t('profile.changePassword.currentPassword')],
  ]) {
    await app.navigate(routeName);
    await getField(page, fieldLabel).waitFor();
    await capture(screenName, 'content');
  }
});

test("an adult's profile", async ({ page, app, backend, createAccount, capture, t }) => {
  const { adult } = await createFullFamily(createAccount, backend);
  await app.open(adult);
  await app.navigate('Profile');
  await page.getByText(t('profile.contact.title')).waitFor();
  await capture('profile', 'adult');

  await app.goOffline();
  await capture('profile', 'offline');
  await app.goOnline();

  await getButton(page, t('profile.deletion.title')).click();
  await getButton(page, t('profile.deletion.exportFirst')).waitFor();
  await capture('delete-account', 'adult');
});

test('web pages', async ({ page, backend, createAccount, capture }) => {
  const { owner } = await createFullFamily(createAccount, backend);
  await page.goto(`${backend.apiUrl}/privacy`);
  await capture('web-privacy', 'content');

  await page.goto(`${backend.apiUrl}/delete-account`);
  await capture('web-deletion', 'email');
  await page.getByRole('textbox').fill(owner.email);
  await page.getByRole('button').click();
  await page.locator('#code').fill('12');
  await page.getByRole('button').click();
  await page.getByRole('alert').waitFor();
  await capture('web-deletion', 'code-error');
  const messages = await backend.mailbox.listMessages(owner.email);
  await page.locator('#code').fill(messages.map(({ subject }) => /\d{6}/.exec(subject)?.[0]).find(Boolean));
  await page.getByRole('button').click();
  await page.getByRole('list').waitFor();
  await capture('web-deletion', 'confirmation');
});

test('a profile that does not load', async ({ page, app, createAccount, capture, t }) => {
  await app.stallRequests('/me');
  await app.open(await createAccount());
  await app.navigate('Profile');
  await page.getByRole('progressbar').first().waitFor();
  await capture('profile', 'loading');

  await app.failRequests('/me');
  await app.restart();
  await app.navigate('Profile');
  await getButton(page, t('profile.signOut.title')).waitFor();
  await capture('profile', 'error');
});
