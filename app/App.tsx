import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import type { Services } from '@/services/services';

import { RootNavigator } from './navigation/RootNavigator';
import { AppProviders } from './providers/AppProviders';

void preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <RootNavigator />
    </AppProviders>
  );
}
