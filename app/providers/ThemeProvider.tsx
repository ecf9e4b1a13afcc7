import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { darkTheme, lightTheme } from '@/constants/theme';

/** Follows the phone's light or dark setting. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;

  // The root view shows during screen transitions and behind the keyboard.
  useEffect(() => void setBackgroundColorAsync(theme.colors.background), [theme]);

  return (
    <PaperProvider theme={theme}>
      <StatusBar style="auto" />
      {children}
    </PaperProvider>
  );
}
