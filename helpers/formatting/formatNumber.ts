import type { Language } from '@/locales';

const MINUS_SIGN = '−';
const LIRA_FRACTION_DIGITS = { minimumFractionDigits: 2, maximumFractionDigits: 2 };

const NUMBER_FORMATS = { en: new Intl.NumberFormat('en-US'), tr: new Intl.NumberFormat('tr-TR') };
const LIRA_FORMATS = {
  en: new Intl.NumberFormat('en-US', LIRA_FRACTION_DIGITS),
  tr: new Intl.NumberFormat('tr-TR', LIRA_FRACTION_DIGITS),
};

function getSign(value: number): string {
  return value < 0 ? MINUS_SIGN : '';
}

export function formatNumber(value: number, language: Language): string {
  return `${getSign(value)}${NUMBER_FORMATS[language].format(Math.abs(value))}`;
}

/** ₺1,250.50 or ₺1.250,50. The symbol is added here because the `currency` style's output varies by OS version. */
export function formatMoney(amountTRY: number, language: Language): string {
  return `${getSign(amountTRY)}₺${LIRA_FORMATS[language].format(Math.abs(amountTRY))}`;
}
