import { CommonActions } from '@react-navigation/native';

import { navigationRef } from '@/app/navigation/navigationRef';
import { createLiveUpdateStream } from '@/services/liveUpdateStream';
import type { Services } from '@/services/services';

import { createFakeServices } from '../fakes/createFakeServices';
import { createBrowserTokenStorage, popupPaymentBrowser } from './browserServices';
import {
  simulateAnnouncementOptions,
  simulateAppState,
  simulateFontScale,
  simulateSafeAreaInsets,
} from './simulateDisplay';

/** Applies `window.minikentPreview`, publishes `window.minikent` and returns the browser's services. */
export function startPreview(defaultApiUrl: string): Services {
  const { apiUrl = defaultApiUrl, fontScale = 1, safeAreaInsets, ...deviceOptions } = window.minikentPreview ?? {};

  simulateAnnouncementOptions();
  if (fontScale !== 1) {
    simulateFontScale(fontScale);
  }
  if (safeAreaInsets !== undefined) {
    simulateSafeAreaInsets(safeAreaInsets);
  }

  const services = createFakeServices(apiUrl, { isOnline: navigator.onLine, ...deviceOptions });
  services.tokenStorage = createBrowserTokenStorage(deviceOptions.token);
  services.paymentBrowser.open = popupPaymentBrowser.open;
  window.addEventListener('online', () => services.networkMonitor.setIsOnline(true));
  window.addEventListener('offline', () => services.networkMonitor.setIsOnline(false));

  window.minikent = {
    services,
    setIsAppActive: simulateAppState,
    isNavigationReady: () => navigationRef.isReady(),
    navigate: (routeName, params) =>
      navigationRef.dispatch(CommonActions.navigate(routeName, params, { pop: routeName === 'Tabs' })),
  };
  return { ...services, liveUpdateStream: createLiveUpdateStream(apiUrl) };
}
