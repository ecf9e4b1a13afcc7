import { isCalendarDate } from './calendarDate';

const ISO_DATE_PATTERN = /^(\d{4})-(\d{2})-(\d{2})$/;
const TYPED_DATE_PATTERN = /^(\d{2})\.(\d{2})\.(\d{4})$/;
const PART_LENGTHS = [2, 2, 4];

/** `2019-03-07` becomes `07.03.2019`. Any other text is returned unchanged. */
export function toTypedDate(value: string): string {
  return value.replace(ISO_DATE_PATTERN, '$3.$2.$1');
}

/** Shapes partial input as `DD.MM.YYYY`: `07032019`, `7/3/2019` and `2019-03-07` all become `07.03.2019`. */
export function maskTypedDate(text: string): string {
  let remainingText = toTypedDate(text.trimStart()).replace(/\D+/g, '.').replace(/^\./, '');
  const parts: string[] = [];

  for (const [index, partLength] of PART_LENGTHS.entries()) {
    const digits = (remainingText.split('.')[0] ?? '').slice(0, partLength);
    remainingText = remainingText.slice(digits.length);
    const isLastPart = remainingText === '' || index === PART_LENGTHS.length - 1;
    parts.push(isLastPart ? digits : digits.padStart(partLength, '0'));
    if (isLastPart) {
      break;
    }
    remainingText = remainingText.replace(/^\./, '');
  }
  return parts.join('.');
}

/** The `YYYY-MM-DD` form of a complete `DD.MM.YYYY` date that exists, or null. */
export function parseTypedDate(text: string): string | null {
  const date = text.replace(TYPED_DATE_PATTERN, '$3-$2-$1');
  return isCalendarDate(date) ? date : null;
}
