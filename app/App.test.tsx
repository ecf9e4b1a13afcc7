import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getInitialURL } from 'expo-linking';

import { useIsOnline } from '@/hooks/useIsOnline';
import { Text } from '@/shared/components/Text';
import { apiMock } from '@/tests/support/apiMock';
import { createTicket } from '@/tests/support/createTicket';
import { createUser } from '@/tests/support/createUser';
import { getCurrentRoute, renderApp, renderComponent, setIsAppActive } from '@/tests/support/renderApp';

import * as loadAppStateModule from './providers/loadAppState';

const loadAppState = jest.spyOn(loadAppStateModule, 'loadAppState');

async function callAuthAction(name, ...parameters) {
  const { authActions } = await loadAppState.mock.results.at(-1).value;
  await act(() => authActions[name](...parameters));
}

function signInAsMert() {
  const user = createUser({ id: 'user-mert', displayName: 'Mert' });
  apiMock.onGet('/me').reply(200, user);
  return callAuthAction('signIn', { token: 'token-mert', user });
}

async function readStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

async function renderWithTicket() {
  apiMock.onGet('/tickets').reply(200, { items: [createTicket()] });
  const view = await renderApp();
  await waitFor(async () => expect(await readStorage()).toContain('ticket-secret'));
  return view;
}

async function returnToForeground() {
  await setIsAppActive(false);
  await setIsAppActive(true);
}

describe('start-up', () => {
  it('opens Welcome without a token', async () => {
    await renderApp({ isSignedIn: false });

    expect(getCurrentRoute().name).toBe('Welcome');
  });

  it('stays signed in when the server is unreachable', async () => {
    apiMock.onGet('/me').networkError().onGet().networkError();

    await renderApp();

    await screen.findByRole('button', { name: 'Try again' });
    expect(getCurrentRoute().name).toBe('Home');
  });

  it('removes stored account data that has no token', async () => {
    await renderWithTicket();
    screen.unmount();

    await renderApp({ isSignedIn: false });

    expect(await readStorage()).not.toMatch(/ticket-secret|Elif/);
  });
});

describe('deep links', () => {
  beforeEach(() => {
    apiMock.onGet('/tickets').reply(200, { items: [createTicket()] });
    getInitialURL.mockResolvedValueOnce('minikent://tickets/order-1');
  });

  it('opens the link that started the app', async () => {
    await renderApp();

    expect(await screen.findByLabelText('Ticket QR code: Defne')).toBeOnTheScreen();
  });

  it('keeps the link until the user has signed in', async () => {
    await renderApp({ isSignedIn: false });

    await signInAsMert();

    expect(await screen.findByLabelText('Ticket QR code: Defne')).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  it('follows a 401, with an explanation', async () => {
    const { services } = await renderWithTicket();
    apiMock.onGet('/tickets').reply(401, { code: 'unauthorized' });

    await returnToForeground();

    expect(await screen.findByText('You were signed out. Please sign in again.')).toBeOnTheScreen();
    expect(await services.tokenStorage.read()).toBeNull();
  });

  it('removes the account from storage', async () => {
    await renderWithTicket();

    await callAuthAction('signOut');

    expect(await readStorage()).not.toMatch(/ticket-secret|Elif/);
  });

  it('cancels reminders and clears notifications, even when the keychain fails', async () => {
    const { services } = await renderWithTicket();
    jest.spyOn(services.tokenStorage, 'clear').mockRejectedValue(new Error('Keychain unavailable'));
    const cancelReminders = jest.spyOn(services.reminderScheduler, 'cancelAll');
    const clearNotifications = jest.spyOn(services.pushGateway, 'clear');

    await callAuthAction('signOut');

    expect(cancelReminders).toHaveBeenCalled();
    expect(clearNotifications).toHaveBeenCalled();
  });

  it("keeps the previous account's late response from the next account", async () => {
    let sendLateResponse;
    apiMock.onGet('/tickets').reply(() => new Promise((resolve) => (sendLateResponse = resolve)));
    await renderApp();
    await callAuthAction('signOut');
    apiMock.onGet('/tickets').reply(200, { items: [] });
    await signInAsMert();
    await screen.findByText('First day at work?');

    await act(async () => sendLateResponse([200, { items: [createTicket()] }]));

    expect(screen.queryByRole('button', { name: 'Show tickets' })).toBeNull();
    expect(await readStorage()).not.toContain('ticket-secret');
  });
});

it('offers a restart after a render error', async () => {
  function UnstableScreen() {
    if (!useIsOnline()) throw new Error('Render failed');
    return <Text>Content</Text>;
  }
  const { services } = await renderComponent(<UnstableScreen />);
  console.error.mockImplementation(() => {});
  act(() => services.networkMonitor.setIsOnline(false));
  services.networkMonitor.setIsOnline(true);

  fireEvent.press(screen.getByRole('button', { name: 'Restart' }));

  expect(await screen.findByText('Content')).toBeOnTheScreen();
});
