import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/services';

import { AppStateProvider } from './AppStateProvider';
import { ErrorBoundary } from './ErrorBoundary';
import { SessionProvider } from './SessionProvider';
import { ThemeProvider } from './ThemeProvider';

export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <ThemeProvider>
            <ErrorBoundary>
              <AppStateProvider>
                <SessionProvider>{children}</SessionProvider>
              </AppStateProvider>
            </ErrorBoundary>
          </ThemeProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
