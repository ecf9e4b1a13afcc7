import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

/** True for a `YYYY-MM-DD` date that exists. */
export function isCalendarDate(text: string): boolean {
  return CALENDAR_DATE_PATTERN.test(text) && isValid(parseISO(text));
}

/** Noon on `date` in the phone's time zone, for libraries that read local date fields. Midnight does not always exist. */
export function toLocalDate(date: string): Date {
  return parseISO(`${date}T12:00`);
}

export function toCalendarDate(localDate: Date): string {
  return formatISO(localDate, { representation: 'date' });
}
