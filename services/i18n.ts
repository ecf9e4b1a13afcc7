import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { translations, type Language } from '@/locales';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translations.en };
  }
}

export function getDeviceLanguage(): Language {
  return getLocales()[0].languageCode === 'tr' ? 'tr' : 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: translations.en }, tr: { translation: translations.tr } },
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders text as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});
