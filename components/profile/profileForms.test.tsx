import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/app/navigation/navigationRef';
import { apiMock } from '@/tests/support/apiMock';
import { createUser } from '@/tests/support/createUser';
import { listRequestBodies, pressButton, typeText } from '@/tests/support/forms';
import { getCurrentRoute, renderScreen } from '@/tests/support/renderApp';

async function renderForm(routeName, firstFieldLabel) {
  apiMock.onPost('/auth/code').reply(202);
  const result = await renderScreen(routeName);
  await screen.findByLabelText(firstFieldLabel);
  return result;
}

describe('editing the profile', () => {
  it('sends an empty phone as null', async () => {
    apiMock.onPatch('/me').reply(200, createUser());
    await renderForm('EditProfile', 'Your name');
    typeText('Your name', ' Elif Kaya ');

    await pressButton('Save');

    await screen.findByText('Profile saved');
    expect(listRequestBodies('patch', '/me')).toEqual([{ avatarId: 'adult-1', displayName: 'Elif Kaya', phone: null }]);
  });

  it('explains a phone number that the server refuses', async () => {
    apiMock.onPatch('/me').reply(400, { code: 'validation_failed', details: { fields: [{ path: 'phone' }] } });
    await renderForm('EditProfile', 'Your name');
    typeText('Phone (optional)', '123');

    await pressButton('Save');

    expect(await screen.findByText(/Enter a number like/)).toBeOnTheScreen();
  });
});

it('stays signed in after a wrong current password', async () => {
  apiMock.onPut('/me/password').reply(403, { code: 'incorrect_password' });
  const { services } = await renderForm('ChangePassword', 'Current password');
  typeText('Current password', 'wrong password');
  typeText('New password', 'ferry-to-the-theatre');

  await pressButton('Save');

  await screen.findByText('That isn’t your current password.');
  expect(await services.tokenStorage.read()).toBe('test-token');
});

describe('the return key of a form', () => {
  async function fillPasswords() {
    const result = await renderForm('ChangePassword', 'Current password');
    typeText('Current password', 'tram-to-the-bakery');
    typeText('New password', 'ferry-to-the-theatre');
    return result;
  }

  function pressReturnKey() {
    return act(async () => fireEvent(screen.getByLabelText('New password'), 'submitEditing'));
  }

  it('sends no second request during a submission', async () => {
    let sendResponse;
    apiMock.onPut('/me/password').reply(() => new Promise((resolve) => (sendResponse = resolve)));
    await fillPasswords();

    await pressReturnKey();
    await pressReturnKey();
    await act(async () => sendResponse([204]));

    expect(listRequestBodies('put', '/me/password')).toHaveLength(1);
  });

  it('sends nothing offline', async () => {
    const { services } = await fillPasswords();
    await act(async () => services.networkMonitor.setIsOnline(false));

    await pressReturnKey();

    expect(listRequestBodies('put', '/me/password')).toEqual([]);
  });
});

it('leaves the current screen open when a save completes after its form was closed', async () => {
  let sendResponse;
  apiMock.onPatch('/me').reply(() => new Promise((resolve) => (sendResponse = resolve)));
  await renderScreen('Profile');
  await pressButton('Edit profile');
  await pressButton('Save');
  await act(async () => navigationRef.goBack());
  await pressButton('Change password');

  await act(async () => sendResponse([200, createUser()]));

  await screen.findByText('Profile saved');
  expect(getCurrentRoute()?.name).toBe('ChangePassword');
});

describe('changing the email', () => {
  async function submitEmail(email) {
    await renderForm('ChangeEmail', 'New email');
    typeText('New email', email);
    typeText('Password', 'tram-to-the-bakery');
    await pressButton('Send code');
  }

  it('refuses the current address', async () => {
    await submitEmail('Elif@example.com');

    expect(await screen.findByText('That is already your email.')).toBeOnTheScreen();
  });

  it('returns to the form when the address is taken', async () => {
    apiMock.onPut('/me/email').reply(409, { code: 'email_taken' });
    await submitEmail('mert@example.com');

    fireEvent.changeText(await screen.findByLabelText('6-digit code'), '482713');

    expect(await screen.findByText('Another account uses this email.')).toBeOnTheScreen();
    expect(screen.getByLabelText('New email')).toHaveDisplayValue('mert@example.com');
  });
});

describe('deleting the account', () => {
  it('removes the token from the phone', async () => {
    apiMock.onDelete('/me').reply(204);
    const { services } = await renderForm('DeleteAccount', 'Password');
    typeText('Password', 'tram-to-the-bakery');

    await pressButton('Delete for good');

    await screen.findByRole('button', { name: 'Create account' });
    expect(await services.tokenStorage.read()).toBeNull();
  });

  it('waits for the button after the sixth digit', async () => {
    apiMock.onDelete('/me').reply(204);
    await renderForm('DeleteAccount', 'Password');
    await pressButton('Email me a code instead');

    fireEvent.changeText(await screen.findByLabelText('6-digit code'), '111111');
    typeText('6-digit code', '482713');
    await pressButton('Delete for good');

    await waitFor(() => expect(listRequestBodies('delete', '/me')).toEqual([{ code: '482713' }]));
  });
});
