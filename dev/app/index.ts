import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { registerApp } from '@/app/App';
import type { Services } from '@/services/services';

const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? '4000';

/* eslint-disable @typescript-eslint/no-require-imports -- Each branch loads modules that the other platform lacks. */
function createServices(): Services {
  if (Platform.OS === 'web') {
    const { startPreview }: typeof import('./browser/startPreview') = require('./browser/startPreview');
    return startPreview(`http://${window.location.hostname}:${API_PORT}`);
  } else {
    const {
      createDeviceServices,
    }: typeof import('@/services/createDeviceServices') = require('@/services/createDeviceServices');
    // `hostUri` is the development computer's LAN address, from which the phone loaded this bundle.
    const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
    return createDeviceServices(`http://${hostname}:${API_PORT}`);
  }
}

registerApp(createServices());
