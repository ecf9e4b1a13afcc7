import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { hide } from 'expo-splash-screen';
import { useState, type ReactElement } from 'react';

import type { AppTheme } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { selectIsSignedIn } from '@/store/authSlice';
import { useAppSelector } from '@/store/hooks';

import { navigationRef } from './navigationRef';
import { RootStack } from './RootStack';
import { SignedInEffects } from './SignedInEffects';

function createNavigationTheme({ dark, colors }: AppTheme): Theme {
  const baseTheme = dark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

export function RootNavigator(): ReactElement {
  const theme = useAppTheme();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={createNavigationTheme(theme)}
      onReady={() => {
        setIsReady(true);
        hide();
      }}
    >
      <RootStack />
      {isReady && isSignedIn && <SignedInEffects />}
    </NavigationContainer>
  );
}
