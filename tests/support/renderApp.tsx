import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { focusManager } from '@tanstack/react-query';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { App } from '@/app/App';
import { navigationRef } from '@/app/navigation/navigationRef';
import { RootStack } from '@/app/navigation/RootStack';
import { PUBLIC_SCREENS, TAB_SCREENS } from '@/app/navigation/screens';
import { AppProviders } from '@/app/providers/AppProviders';
import { createFakeServices, type FakeServices } from '@/dev/app/fakes/createFakeServices';
import type { FakeDeviceOptions } from '@/dev/app/fakes/types';
import type { Language } from '@/locales';
import * as storeModule from '@/store';

import { apiMock } from './apiMock';
import { createUser } from './createUser';

export interface RenderOptions extends FakeDeviceOptions {
  isSignedIn?: boolean;
  language?: Language;
  /** The services of an earlier render, to simulate a restart on the same phone. */
  services?: FakeServices;
}

const ComponentStack = createNativeStackNavigator();

const loadStore = jest.spyOn(storeModule, 'loadStore');

/** redux-persist writes on a timer, so the store of an earlier render could overwrite the storage of the next. */
async function stopPersistingEarlierStores() {
  for (const { value } of loadStore.mock.results) {
    const { persistor } = await value;
    persistor.pause();
    await persistor.flush();
  }
}

afterEach(stopPersistingEarlierStores);

async function renderWithServices(createRoot: (services: FakeServices) => ReactElement, options: RenderOptions) {
  const { isSignedIn = true, language, ...deviceOptions } = options;
  const services =
    options.services ??
    createFakeServices('https://api.minikent.test', { token: isSignedIn ? 'test-token' : undefined, ...deviceOptions });

  await stopPersistingEarlierStores();
  if (language) {
    await AsyncStorage.setItem('persist:preferences', JSON.stringify({ language: JSON.stringify(language) }));
  }
  if (!apiMock.handlers.some((handler) => handler.method === 'get' && handler.url === '/me')) {
    apiMock.onGet('/me').reply(200, createUser({ language: language ?? 'en' }));
  }

  render(createRoot(services));
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  await act(async () => {});
  return { services };
}

/** Starts the whole app. Register `apiMock` handlers first; `GET /me` has a default. */
export function renderApp(options: RenderOptions = {}) {
  return renderWithServices((services) => <App services={services} />, options);
}

/** Starts on one stack or tab route, without the app-wide effects. A stack route has no screen below it. */
export function renderScreen(name: string, params?: object, options: RenderOptions = {}) {
  const isTab = TAB_SCREENS.some((tab) => tab.name === name);
  const isPublic = PUBLIC_SCREENS.some((publicScreen) => publicScreen.name === name);
  const route = isTab ? { name: 'Tabs', params: { screen: name, params } } : { name, params };

  return renderWithServices(
    (services) => (
      <AppProviders services={services}>
        <NavigationContainer ref={navigationRef} initialState={{ routes: [route] }} onUnhandledAction={ignoreGoBack}>
          <RootStack />
        </NavigationContainer>
      </AppProviders>
    ),
    { isSignedIn: !isPublic, ...options },
  );
}

function ignoreGoBack(action: { type: string }) {
  if (action.type !== 'GO_BACK') {
    throw new Error(`No navigator handled ${JSON.stringify(action)}`);
  }
}

/** Renders `element` as the only screen, inside the app's providers. */
export function renderComponent(element: ReactElement, options: RenderOptions = {}) {
  return renderWithServices(
    (services) => (
      <AppProviders services={services}>
        <NavigationContainer ref={navigationRef}>
          <ComponentStack.Navigator screenOptions={{ headerShown: false }}>
            <ComponentStack.Screen name="Component">{() => element}</ComponentStack.Screen>
          </ComponentStack.Navigator>
        </NavigationContainer>
      </AppProviders>
    ),
    options,
  );
}

export function getCurrentRoute() {
  return navigationRef.getCurrentRoute();
}

/** Sends the app to the background or brings it back. */
export function setIsAppActive(isActive: boolean) {
  return act(async () => focusManager.setFocused(isActive));
}

/** Unmounts the app once `storageKey` contains `expectedText`, because redux-persist writes asynchronously. */
export async function stopAppAfterPersisting(storageKey: string, expectedText: string) {
  await waitFor(async () => expect(await AsyncStorage.getItem(`persist:${storageKey}`)).toContain(expectedText));
  screen.unmount();
}
