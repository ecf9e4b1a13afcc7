import type { FakeServices } from '../fakes/createFakeServices';
import type { FakeDeviceOptions } from '../fakes/types';

export interface SafeAreaInsets {
  top: number;
  right?: number;
  bottom: number;
  left?: number;
}

/** `token` signs in on the first load only, so that a reload after sign-out stays signed out. */
export interface PreviewOptions extends FakeDeviceOptions {
  apiUrl?: string;
  fontScale?: number;
  safeAreaInsets?: SafeAreaInsets;
}

export interface PreviewControls {
  services: FakeServices;
  /** Sends the app to the background or brings it back. */
  setIsAppActive(isActive: boolean): void;
  isNavigationReady(): boolean;
  /** Opens a stack route. A tab is `navigate('Tabs', { screen: 'Map' })`. */
  navigate(routeName: string, params?: object): void;
}

declare global {
  interface Window {
    /** Set by a test before the app loads. */
    minikentPreview?: PreviewOptions;
    /** Set by the preview, for tests and the browser console. */
    minikent: PreviewControls;
  }
}
