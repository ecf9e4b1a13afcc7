import { parseMinoAmount } from '@/helpers/amounts/parseAmount';
import type { Language } from '@/locales';

export type TransferAmountError = 'empty' | 'notANumber' | 'notWhole' | 'belowMinimum' | 'aboveBalance' | 'noBalance';

export type TransferAmount = { amount: number; error: null } | { amount: number | null; error: TransferAmountError };

/** A transfer moves a whole number from 1 to `sourceBalance`. */
export function validateTransferAmount(text: string, sourceBalance: number, language: Language): TransferAmount {
  if (sourceBalance === 0) {
    return { amount: null, error: 'noBalance' };
  }

  const parsed = parseMinoAmount(text, language);
  if ('error' in parsed) {
    const errors = {
      empty: 'empty',
      not_a_number: 'notANumber',
      not_whole: 'notWhole',
      ambiguous: 'notWhole',
    } as const;
    return { amount: null, error: errors[parsed.error] };
  }

  const amount = parsed.value;
  if (amount < 1) {
    return { amount, error: 'belowMinimum' };
  }
  if (amount > sourceBalance) {
    return { amount, error: 'aboveBalance' };
  }
  return { amount, error: null };
}
