import { useTranslation } from 'react-i18next';

import type { Language } from '@/locales';

/** The language on screen. Dispatch `languageSelected` to change it. */
export function useLanguage(): Language {
  return useTranslation().i18n.language === 'tr' ? 'tr' : 'en';
}
