import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { apiMock } from '@/tests/support/apiMock';
import { createUser } from '@/tests/support/createUser';
import { listRequestBodies, pressButton, typeText } from '@/tests/support/forms';
import { getCurrentRoute, renderScreen } from '@/tests/support/renderApp';

const SESSION = { token: 'new-token', user: createUser() };

beforeEach(() => {
  apiMock.onPost('/auth/password-check').reply(204);
  apiMock.onPost('/auth/code').reply(202);
  apiMock.onPost('/auth/signup').reply(201, SESSION);
});

function submitAccountStep(email = 'elif@example.com') {
  typeText('Your name', 'Elif Yılmaz');
  typeText('Email', email);
  typeText('Password', 'tram-to-the-bakery');
  return pressButton('Continue');
}

async function acceptTerms() {
  fireEvent.press(await screen.findByRole('checkbox'));
  await pressButton('Continue');
}

async function renderCodeStep() {
  const result = await renderScreen('SignUp');
  await submitAccountStep();
  await acceptTerms();
  await screen.findByText('Check your email');
  return result;
}

it('names each invalid field', async () => {
  await renderScreen('SignUp');
  typeText('Email', 'elif.yılmaz@example.com');
  typeText('Password', 'short');

  await pressButton('Continue');

  expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
  expect(screen.getByText(/without Turkish letters/)).toBeOnTheScreen();
  expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
});

it('refuses a common password on the first step', async () => {
  apiMock.onPost('/auth/password-check').reply(422, { code: 'password_too_common' });
  await renderScreen('SignUp');

  await submitAccountStep();

  expect(await screen.findByText(/too easy to guess/)).toBeOnTheScreen();
});

it('starts with every consent off', async () => {
  await renderScreen('SignUp');

  await submitAccountStep();

  expect(await screen.findAllByRole('switch', { checked: false })).toHaveLength(3);
  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

it('announces a new step to the screen reader', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
  await renderScreen('SignUp');

  await submitAccountStep();

  await waitFor(() => expect(announce).toHaveBeenCalledWith(expect.stringMatching(/2.*Consent/), { queue: true }));
});

it('sends no code until the terms are accepted', async () => {
  await renderScreen('SignUp');
  await submitAccountStep();
  await screen.findByRole('checkbox');

  await pressButton('Continue');

  expect(await screen.findByText('Accept the terms to create an account.')).toBeOnTheScreen();
  expect(listRequestBodies('post', '/auth/code')).toEqual([]);
});

it('signs up with the normalized email and the chosen consents', async () => {
  await renderScreen('SignUp');
  await submitAccountStep(' İrem@Example.com ');
  fireEvent.press(await screen.findByRole('switch', { name: /Notifications/ }));
  await acceptTerms();

  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '482 713');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Home'));
  expect(listRequestBodies('post', '/auth/signup')).toEqual([
    {
      displayName: 'Elif Yılmaz',
      email: 'irem@example.com',
      password: 'tram-to-the-bakery',
      code: '482713',
      language: 'en',
      termsAccepted: true,
      reminderAlertsEnabled: true,
      eventAlertsEnabled: true,
      marketingConsent: false,
      trackingConsent: false,
    },
  ]);
});

it('clears a wrong code and says why', async () => {
  apiMock.onPost('/auth/signup').reply(422, { code: 'email_code_incorrect' });
  await renderCodeStep();

  typeText('6-digit code', '111111');

  expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

it('keeps the code for a retry after a network error', async () => {
  apiMock.onPost('/auth/signup').networkError();
  await renderCodeStep();

  typeText('6-digit code', '482713');

  expect(await screen.findByText(/can’t reach Minikent/)).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('482713');
});

it('continues to the code step when a code was sent moments ago', async () => {
  apiMock.onPost('/auth/code').reply(429, { code: 'email_code_already_sent', details: { retryAfterSeconds: 0 } });

  await renderCodeStep();

  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
});

it('signs in with the code when the address already has an account', async () => {
  apiMock.onPost('/auth/signup').reply(409, { code: 'account_exists' });
  apiMock.onPost('/auth/login').reply(200, SESSION);
  const { services } = await renderCodeStep();

  typeText('6-digit code', '482713');

  await waitFor(async () => expect(await services.tokenStorage.read()).toBe('new-token'));
});

it('returns to the previous step on back and keeps the input', async () => {
  await renderScreen('Welcome');
  await pressButton('Create account');
  await submitAccountStep();
  await screen.findByRole('checkbox');

  await pressButton('Back');

  expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Elif Yılmaz');
});

it('sends a new code when the one from sign-in has expired', async () => {
  apiMock.onPost('/auth/signup').reply(422, { code: 'email_code_expired' });
  await renderScreen('SignUp', { email: 'elif@example.com', code: '482713' });
  await submitAccountStep();

  await acceptTerms();

  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
});
