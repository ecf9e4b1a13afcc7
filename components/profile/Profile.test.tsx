import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock } from '@/tests/support/apiMock';
import { createUser } from '@/tests/support/createUser';
import { listRequestBodies, pressButton } from '@/tests/support/forms';
import { renderScreen } from '@/tests/support/renderApp';

async function renderProfile(userOverrides = {}, options = {}) {
  apiMock.onGet('/me').reply(200, createUser(userOverrides));
  apiMock.onPatch('/me').reply(({ data }) => [200, createUser({ ...userOverrides, ...JSON.parse(data) })]);
  const result = await renderScreen('Profile', undefined, options);
  await screen.findByText('elif@example.com');
  return result;
}

it('groups the digits of a Turkish phone number', async () => {
  await renderProfile({ phone: '+905550102418' });

  expect(screen.getByText('+90 555 010 24 18')).toBeOnTheScreen();
});

it('hides saved cards from an adult who has none', async () => {
  await renderProfile({ role: 'adult' });

  expect(screen.queryByText('Saved cards')).toBeNull();
});

it('lets an adult reach a card that they saved before joining', async () => {
  apiMock.onGet('/payment-methods').reply(200, { items: [{ id: 'card-1', brand: 'Visa', last4: '4242' }] });

  await renderProfile({ role: 'adult' });

  expect(await screen.findByText('Saved cards')).toBeOnTheScreen();
});

it('stores a consent without asking for the notification permission', async () => {
  const { services } = await renderProfile({}, { notificationPermission: 'undetermined' });

  fireEvent.press(screen.getByRole('switch', { name: 'Share usage analytics' }));

  await waitFor(() => expect(listRequestBodies('patch', '/me')).toEqual([{ trackingConsent: true }]));
  expect(await services.notificationPermission.getStatus()).toBe('undetermined');
});

it('asks for the notification permission when an alert is turned on', async () => {
  const { services } = await renderProfile({}, { notificationPermission: 'undetermined' });

  fireEvent.press(screen.getByRole('switch', { name: 'Events' }));

  await waitFor(async () => expect(await services.notificationPermission.getStatus()).toBe('granted'));
});

it('moves a switch back when the change is not stored', async () => {
  await renderProfile();
  apiMock.onPatch('/me').networkError();

  fireEvent.press(screen.getByRole('switch', { name: 'Offers' }));

  await screen.findByText(/can’t reach Minikent/);
  expect(screen.getByRole('switch', { name: 'Offers' })).not.toBeChecked();
});

it('links to the system settings when an alert is on and the permission is denied', async () => {
  await renderProfile({ eventAlertsEnabled: true }, { notificationPermission: 'denied' });

  expect(await screen.findByRole('button', { name: /settings/i })).toBeOnTheScreen();
});

it('changes the language of the account and of the app', async () => {
  await renderProfile();
  await pressButton(/Language/);

  fireEvent.press(await screen.findByRole('radio', { name: 'Türkçe' }));

  expect(await screen.findByText('Gizlilik')).toBeOnTheScreen();
  expect(listRequestBodies('patch', '/me')).toEqual([{ language: 'tr' }]);
});

it('disables the switches offline', async () => {
  await renderProfile({}, { isOnline: false });

  expect(screen.getAllByRole('switch', { disabled: true })).toHaveLength(4);
});

it('signs out when the server cannot be reached', async () => {
  apiMock.onPost('/auth/logout').networkError();
  const { services } = await renderProfile();
  await pressButton('Sign out');

  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

  await screen.findByRole('button', { name: 'Create account' });
  expect(await services.tokenStorage.read()).toBeNull();
});

it("names the export file after the venue's date", async () => {
  const dataExport = { exportedAt: '2027-06-11T22:30:00.000Z', user: createUser() };
  apiMock.onGet('/me/export').reply(200, dataExport);
  const { services } = await renderProfile();

  await pressButton(/Export my data/);

  await waitFor(() =>
    expect(services.fileSharing.sharedFiles).toEqual([{ fileName: 'minikent-2027-06-12.json', value: dataExport }]),
  );
});

it("copies the venue's address", async () => {
  const contact = {
    companyName: 'Minikent A.Ş.',
    address: 'Kadıköy, İstanbul',
    phone: '+90 216 555 00 00',
    email: 'info@example.com',
  };
  apiMock.onGet('/venue-details').reply(200, { entryGrantAmount: 50, contact });
  const { services } = await renderProfile();

  await pressButton(/Kadıköy/);

  expect(services.textSharing.copiedTexts).toEqual(['Kadıköy, İstanbul']);
});

it('lists what a deletion removes', async () => {
  apiMock.onGet('/me/deletion-summary').reply(200, {
    scope: 'family',
    children: [
      { name: 'Defne', avatarId: 'child-1' },
      { name: 'Kerem', avatarId: 'child-2' },
    ],
    otherAdults: [],
    forfeitedTicketCount: 3,
    refundedTicketCount: 0,
    savedCardCount: 0,
  });
  await renderProfile();

  await pressButton('Delete account');

  expect(await screen.findByText('Profiles and Minos are deleted: Defne, Kerem')).toBeOnTheScreen();
  expect(screen.getByText('3 unused tickets are cancelled without a refund')).toBeOnTheScreen();
});

it('blocks a deletion until its summary has loaded', async () => {
  apiMock.onGet('/me/deletion-summary').networkError();
  await renderProfile();

  await pressButton('Delete account');

  await screen.findByRole('button', { name: 'Try again' });
  expect(screen.getAllByRole('button', { name: 'Delete account' }).at(-1)).toBeDisabled();
});
