import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import type { Services } from '@/services/services';

import { RootNavigator } from './navigation/RootNavigator';
import { AppProviders } from './providers/AppProviders';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <RootNavigator />
    </AppProviders>
  );
}

/** Call at the top level of an entry point. The splash screen stays until the navigator is ready. */
export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <App services={services} />);
}
