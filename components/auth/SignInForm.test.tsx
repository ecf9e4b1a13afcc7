import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock } from '@/tests/support/apiMock';
import { createUser } from '@/tests/support/createUser';
import { listRequestBodies, pressButton, typeText } from '@/tests/support/forms';
import { getCurrentRoute, renderScreen } from '@/tests/support/renderApp';

const SESSION = { token: 'new-token', user: createUser() };

function submitPassword() {
  typeText('Email', 'elif@example.com');
  typeText('Password', 'tram-to-the-bakery');
  return pressButton('Sign in');
}

it('switches the language on Welcome', async () => {
  await renderScreen('Welcome');

  fireEvent.press(screen.getByRole('radio', { name: 'Türkçe' }));

  expect(await screen.findByRole('button', { name: 'Hesap oluştur' })).toBeOnTheScreen();
});

it('stores the token after a sign-in', async () => {
  apiMock.onPost('/auth/login').reply(200, SESSION);
  const { services } = await renderScreen('SignIn');

  await submitPassword();

  await waitFor(async () => expect(await services.tokenStorage.read()).toBe('new-token'));
});

it('keeps the input after a wrong password', async () => {
  apiMock.onPost('/auth/login').reply(401, { code: 'invalid_credentials' });
  await renderScreen('SignIn');

  await submitPassword();

  expect(await screen.findByText(/don’t match/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('elif@example.com');
});

it('shows "Connect to sign in" and disables sign-in offline', async () => {
  await renderScreen('SignIn', undefined, { isOnline: false });

  expect(screen.getByText('Connect to sign in')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
});

it('requests a code without a password, in the language on screen', async () => {
  apiMock.onPost('/auth/code').reply(202);
  await renderScreen('SignIn', undefined, { language: 'tr' });
  typeText('E-posta', 'elif@example.com');

  await pressButton('E-postama kod gönder');

  await screen.findByText('E-postanıza bakın');
  expect(listRequestBodies('post', '/auth/code')).toEqual([{ email: 'elif@example.com', language: 'tr' }]);
});

it('continues into sign-up with the code when the address has no account', async () => {
  apiMock.onPost('/auth/login').reply(404, { code: 'signup_required' });
  await renderScreen('SignInCode', { email: 'elif@example.com', resendTime: 0 });

  typeText('6-digit code', '482713');

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({ name: 'SignUp', params: { email: 'elif@example.com', code: '482713' } }),
  );
});

it('resets the password with the emailed code', async () => {
  apiMock.onPost('/auth/password-check').reply(204);
  apiMock.onPost('/auth/code').reply(202);
  apiMock.onPost('/auth/password-reset').reply(200, SESSION);
  await renderScreen('ResetPassword', { email: 'elif@example.com' });
  typeText('New password', 'ferry-to-the-theatre');
  await pressButton('Email me a code');

  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '482713');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Home'));
  expect(listRequestBodies('post', '/auth/password-reset')).toEqual([
    { email: 'elif@example.com', code: '482713', password: 'ferry-to-the-theatre' },
  ]);
});

it.each([false, true])('shows the terms from the server when isSignedIn is %s', async (isSignedIn) => {
  const sections = [{ heading: 'Mino', paragraphs: ['Mino is play money.'] }];
  apiMock.onGet('/legal-documents/terms').reply(200, { title: 'Terms of use', version: '2027-01-10', sections });

  await renderScreen('LegalDocument', { documentId: 'terms' }, { isSignedIn });

  expect(await screen.findByText('Mino is play money.')).toBeOnTheScreen();
});
