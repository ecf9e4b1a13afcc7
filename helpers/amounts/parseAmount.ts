import type { Language } from '@/locales';

const UNIT_PATTERN = /^(₺|TL|TRY)|(₺|TL|TRY|Mino)$/gi;
const SPACE_BETWEEN_GROUPS_PATTERN = /(\d)\s(?=\d{3}(\D|$))/g;

const NOTATIONS = {
  tr: { pattern: /^([1-9]\d{0,2}(?:\.\d{3})+|\d*)(?:,(\d*))?$/, decimalSeparator: ',' },
  en: { pattern: /^([1-9]\d{0,2}(?:,\d{3})+|\d*)(?:\.(\d*))?$/, decimalSeparator: '.' },
};

export type ParsedAmount<PrecisionError> =
  | { value: number }
  | { error: 'empty' | 'not_a_number' | PrecisionError }
  | { error: 'ambiguous'; candidates: number[] };

function parseInNotation(text: string, language: Language): number | null {
  const [, integerPart = '', fraction = ''] = NOTATIONS[language].pattern.exec(text) ?? [];
  if (integerPart === '' && fraction === '') {
    return null;
  }
  const value = Number(`${integerPart.replace(/\D/g, '')}.${fraction}`);
  return value <= Number.MAX_SAFE_INTEGER ? value : null;
}

/**
 * Accepts the Turkish and the English notation in either language. Only one separator before three digits is valid in
 * both: the language's own group separator (`1.250` in Turkish) means thousands, and its decimal separator is ambiguous.
 */
function parseAmount<PrecisionError extends string>(
  input: string,
  language: Language,
  { maxDecimalCount, precisionError }: { maxDecimalCount: number; precisionError: PrecisionError },
): ParsedAmount<PrecisionError> {
  const text = input.trim().replace(UNIT_PATTERN, '').trim().replace(SPACE_BETWEEN_GROUPS_PATTERN, '$1');
  if (text === '') {
    return { error: 'empty' };
  }

  const hasValidPrecision = (value: number): boolean => Number(value.toFixed(maxDecimalCount)) === value;
  const ownValue = parseInNotation(text, language);
  const foreignValue = parseInNotation(text, language === 'tr' ? 'en' : 'tr');

  if (ownValue !== null && foreignValue !== null && foreignValue > ownValue) {
    return { error: 'ambiguous', candidates: [foreignValue, ownValue].filter(hasValidPrecision) };
  }

  const value = ownValue ?? foreignValue;
  if (value === null) {
    return { error: 'not_a_number' };
  }
  return hasValidPrecision(value) ? { value } : { error: precisionError };
}

export function parseLiraAmount(input: string, language: Language): ParsedAmount<'too_many_decimals'> {
  return parseAmount(input, language, { maxDecimalCount: 2, precisionError: 'too_many_decimals' });
}

export function parseMinoAmount(input: string, language: Language): ParsedAmount<'not_whole'> {
  return parseAmount(input, language, { maxDecimalCount: 0, precisionError: 'not_whole' });
}

/** The text of an input field for `lira`, without group separators. `parseLiraAmount` reads it back exactly. */
export function toTypedLiraAmount(lira: number, language: Language): string {
  return Number.isInteger(lira) ? String(lira) : lira.toFixed(2).replace('.', NOTATIONS[language].decimalSeparator);
}
