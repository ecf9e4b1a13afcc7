// Lets this file import TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { URL_SCHEME } from './constants/links';
import { parseApiUrl } from './helpers/links/parseApiUrl';

// Throws, and so stops the build, when the address that `index.ts` will read is missing or not HTTPS.
parseApiUrl(process.env.EXPO_PUBLIC_API_URL);

const APP_IDENTIFIER = 'com.minikent.app';
const PRIMARY_COLOR = '#2C7E88';

const CAMERA_PERMISSION_TEXT = {
  en: 'Minikent uses the camera only to scan station signs and show where you are on the map.',
  tr: 'Minikent kamerayı yalnızca istasyon tabelalarını okutup haritadaki yerinizi göstermek için kullanır.',
};

/** Libraries and the Expo template declare these, and the app uses none of them. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.WRITE_SETTINGS',
];

const config: ExpoConfig = {
  name: 'Minikent',
  slug: 'minikent',
  scheme: URL_SCHEME,
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: PRIMARY_COLOR,
  locales: {
    en: { ios: { NSCameraUsageDescription: CAMERA_PERMISSION_TEXT.en } },
    tr: { ios: { NSCameraUsageDescription: CAMERA_PERMISSION_TEXT.tr } },
  },
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_IDENTIFIER,
    versionCode: 1,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: PRIMARY_COLOR },
    // The caches hold children's names and ticket secrets.
    allowBackup: false,
    permissions: ['android.permission.POST_NOTIFICATIONS', 'android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    'expo-background-task',
    [
      'expo-camera',
      { cameraPermission: CAMERA_PERMISSION_TEXT.en, microphonePermission: false, recordAudioAndroid: false },
    ],
    ['expo-localization', { supportedLocales: ['en', 'tr'] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: PRIMARY_COLOR }],
    // Its backup rules include shared preferences only, so AsyncStorage is left out of device transfers too.
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 180,
        backgroundColor: '#E0F7FA',
        dark: { backgroundColor: '#0C272E' },
      },
    ],
  ],
};

export default config;
