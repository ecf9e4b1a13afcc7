import { LOCALES, localize, type Language } from './localization.js';

const KURUS_PER_LIRA = 100;

const liraFormats = localize(
  (language) =>
    new Intl.NumberFormat(LOCALES[language], { style: 'currency', currency: 'TRY', currencyDisplay: 'narrowSymbol' }),
);

export function convertToKurus(lira: number): number {
  return Math.round(lira * KURUS_PER_LIRA);
}

export function convertToLira(kurus: number): number {
  return kurus / KURUS_PER_LIRA;
}

export function formatKurus(kurus: number, language: Language): string {
  return liraFormats[language].format(convertToLira(kurus));
}
