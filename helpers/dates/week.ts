import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { daysInWeek } from 'date-fns/constants';

import { toCalendarDate, toLocalDate } from './calendarDate';
import { addCalendarDays } from './venueTime';

const WEEK_OPTIONS = { weekStartsOn: 1 } as const;

/** The `YYYY-MM-DD` dates, Monday to Sunday, of the week that contains `date`. */
export function listWeekDates(date: string): string[] {
  const monday = toCalendarDate(startOfWeek(toLocalDate(date), WEEK_OPTIONS));
  return Array.from({ length: daysInWeek }, (_, index) => addCalendarDays(monday, index));
}

/** The weeks that overlap `month` (`YYYY-MM`), including their dates in the adjacent months. */
export function listMonthWeeks(month: string): string[][] {
  const start = toLocalDate(`${month}-01`);
  const mondays = eachWeekOfInterval({ start, end: endOfMonth(start) }, WEEK_OPTIONS);
  return mondays.map((monday) => listWeekDates(toCalendarDate(monday)));
}
