import { addMonths } from 'date-fns/addMonths';

import { toCalendarDate, toLocalDate } from './calendarDate';

/** Returns the `YYYY-MM` of a `YYYY-MM-DD` date. */
export function getMonth(date: string): string {
  return date.slice(0, 'YYYY-MM'.length);
}

export function addCalendarMonths(month: string, monthCount: number): string {
  return getMonth(toCalendarDate(addMonths(toLocalDate(`${month}-01`), monthCount)));
}
