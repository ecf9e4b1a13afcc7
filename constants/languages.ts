import type { Language } from '@/locales';

/** Each language is named in itself, so that its speakers find it whatever language is on screen. */
export const LANGUAGE_NAMES: Record<Language, string> = { tr: 'Türkçe', en: 'English' };
