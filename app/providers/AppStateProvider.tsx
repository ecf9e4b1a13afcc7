import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Provider } from 'react-redux';

import { AuthActionsContext } from '@/hooks/useAuthActions';
import { useServices } from '@/hooks/useServices';

import { loadAppState, type LoadedAppState } from './loadAppState';
import { useDeviceStatus } from './useDeviceStatus';

/** Renders nothing, so the splash screen stays, until the fonts, the store and the token are loaded. */
export function AppStateProvider({ children }: PropsWithChildren): ReactElement | null {
  const services = useServices();
  const [appState, setAppState] = useState<LoadedAppState | null>(null);
  const [loadError, setLoadError] = useState<unknown>(null);

  useDeviceStatus();

  useEffect(() => {
    loadAppState(services).then(setAppState, setLoadError);
  }, [services]);

  if (loadError !== null) {
    throw loadError;
  }
  if (appState === null) {
    return null;
  }
  return (
    <Provider store={appState.store}>
      <AuthActionsContext value={appState.authActions}>{children}</AuthActionsContext>
    </Provider>
  );
}
