import { NavigationContainer, StackActions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { navigationRef } from '@/app/navigation/navigationRef';
import { AppProviders } from '@/app/providers/AppProviders';
import { createFakeServices } from '@/dev/app/fakes/createFakeServices';

const Stack = createNativeStackNavigator();

/** Renders `element` on a screen that another screen covers. */
export async function renderCoveredScreen(element: ReactElement) {
  render(
    <AppProviders services={createFakeServices('https://api.minikent.test', {})}>
      <NavigationContainer ref={navigationRef} initialState={{ routes: [{ name: 'Bottom' }, { name: 'Top' }] }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Bottom">{() => element}</Stack.Screen>
          <Stack.Screen name="Top">{() => null}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  await act(async () => {});
  return {
    uncoverScreen: () => act(() => navigationRef.goBack()),
    coverScreen: () => act(() => navigationRef.dispatch(StackActions.push('Top'))),
  };
}
