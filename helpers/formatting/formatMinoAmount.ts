import type { Language } from '@/locales';

import { formatNumber } from './formatNumber';

/** A negative `amount` has a true minus sign. With `isSigned`, a positive one has a plus sign. */
export function formatMinoAmount(amount: number, isSigned: boolean, language: Language): string {
  const digits = formatNumber(Math.abs(amount), language);
  if (amount < 0) {
    return `−${digits}`;
  }
  return isSigned && amount > 0 ? `+${digits}` : digits;
}
