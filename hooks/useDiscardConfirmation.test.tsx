import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { navigationRef } from '@/app/navigation/navigationRef';
import { AppProviders } from '@/app/providers/AppProviders';
import { createFakeServices } from '@/dev/app/fakes/createFakeServices';
import { Button } from '@/shared/components/Button';

import { useDiscardConfirmation } from './useDiscardConfirmation';

const Stack = createNativeStackNavigator();

function ListScreen() {
  return null;
}

function FormScreen() {
  const { allowLeaving } = useDiscardConfirmation(true);
  return <Button label="Save" onPress={allowLeaving} />;
}

function goBack() {
  act(() => navigationRef.goBack());
}

beforeEach(async () => {
  render(
    <AppProviders services={createFakeServices('https://api.minikent.test', {})}>
      <NavigationContainer ref={navigationRef} initialState={{ routes: [{ name: 'List' }, { name: 'Form' }] }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="List" component={ListScreen} />
          <Stack.Screen name="Form" component={FormScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  await screen.findByRole('button', { name: 'Save' });
});

it.each([
  ['Keep editing', 'Form'],
  ['Discard', 'List'],
])('after going back and choosing "%s", shows the %s screen', (buttonName, expectedRouteName) => {
  goBack();

  fireEvent.press(screen.getByRole('button', { name: buttonName }));

  expect(navigationRef.getCurrentRoute().name).toBe(expectedRouteName);
});

it('leaves without asking after a save', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  goBack();

  expect(navigationRef.getCurrentRoute().name).toBe('List');
});
