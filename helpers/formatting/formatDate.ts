import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { tr } from 'date-fns/locale/tr';

import { toLocalDate } from '@/helpers/dates/calendarDate';
import type { Language } from '@/locales';

const DATE_LOCALES = { en: enUS, tr };

const DATE_PATTERNS = {
  /** 12 Jun */
  short: { en: 'd MMM', tr: 'd MMM' },
  /** Sat 12 Jun */
  weekday: { en: 'EEE d MMM', tr: 'd MMM EEE' },
  /** 12 June 2027 */
  medium: { en: 'd MMMM yyyy', tr: 'd MMMM yyyy' },
  /** Saturday 12 June */
  long: { en: 'EEEE d MMMM', tr: 'd MMMM EEEE' },
  /** June 2027 */
  month: { en: 'LLLL yyyy', tr: 'LLLL yyyy' },
  /** 12.06.2027 */
  numeric: { en: 'dd.MM.yyyy', tr: 'dd.MM.yyyy' },
  /** Sat */
  weekdayName: { en: 'EEE', tr: 'EEE' },
  /** Jun */
  monthName: { en: 'LLL', tr: 'LLL' },
  /** 12 */
  dayOfMonth: { en: 'd', tr: 'd' },
};

export type DateStyle = keyof typeof DATE_PATTERNS;

/** Formats a `YYYY-MM-DD` date. The result does not depend on the phone's time zone. */
export function formatDate(date: string, style: DateStyle, language: Language): string {
  const text = format(toLocalDate(date), DATE_PATTERNS[style][language], { locale: DATE_LOCALES[language] });
  // date-fns abbreviates Cumartesi as "Cts"; Turkish phones and calendars write "Cmt".
  return text.replace('Cts', 'Cmt');
}
