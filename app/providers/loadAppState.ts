import { loadAsync } from 'expo-font';

import { fontAssets } from '@/constants/fonts';
import { setApiUrl, setUnauthorizedHandler } from '@/services/api/httpClient';
import { getDeviceLanguage, i18n } from '@/services/i18n';
import type { Services } from '@/services/services';
import { loadStore, type AppStore } from '@/store';
import { createAuthActions, type AuthActions } from '@/store/authActions';
import { selectLanguagePreference } from '@/store/preferencesSlice';

export interface LoadedAppState {
  store: AppStore;
  authActions: AuthActions;
}

function applyLanguagePreference(store: AppStore): void {
  const language = selectLanguagePreference(store.getState()) ?? getDeviceLanguage();
  if (language !== i18n.language) {
    void i18n.changeLanguage(language);
  }
}

/** Reads everything that the first screen needs from the phone. It sends no request. */
export async function loadAppState(services: Services): Promise<LoadedAppState> {
  const [persistedStore] = await Promise.all([loadStore(), loadAsync(fontAssets)]);
  const { store } = persistedStore;
  const authActions = createAuthActions(persistedStore, services);

  applyLanguagePreference(store);
  store.subscribe(() => applyLanguagePreference(store));

  setApiUrl(services.apiUrl);
  setUnauthorizedHandler(() => void authActions.signOut('tokenRejected'));
  await authActions.restoreSession();

  return { store, authActions };
}
