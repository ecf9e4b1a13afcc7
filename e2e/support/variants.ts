const REGULAR_PHONE = { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 }, fontScale: 1 };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 }, fontScale: 1.3 };

export const VARIANTS = {
  'en-light': { ...REGULAR_PHONE, language: 'en', locale: 'en-GB', colorScheme: 'light' },
  'tr-dark': { ...REGULAR_PHONE, language: 'tr', locale: 'tr-TR', colorScheme: 'dark' },
  'tr-small': { ...SMALL_PHONE, language: 'tr', locale: 'tr-TR', colorScheme: 'light' },
} as const;
