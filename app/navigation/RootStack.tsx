import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { selectIsSignedIn } from '@/store/authSlice';
import { useAppSelector } from '@/store/hooks';

import { AUTHENTICATED_SCREENS, PUBLIC_SCREENS } from './screens';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

export function RootStack(): ReactElement {
  const isSignedIn = useAppSelector(selectIsSignedIn);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isSignedIn && <Stack.Screen name="Tabs" component={TabNavigator} />}
      {(isSignedIn ? AUTHENTICATED_SCREENS : PUBLIC_SCREENS).map(({ name, component, options }) => (
        <Stack.Screen key={name} name={name} component={component} options={options} />
      ))}
    </Stack.Navigator>
  );
}
