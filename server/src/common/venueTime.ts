import { TZDate, tzOffset } from '@date-fns/tz';
import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInDay } from 'date-fns/constants';
import { LOCALES, localize, type Language } from './localization.js';

const VENUE_TIME_ZONE = 'Europe/Istanbul';

const longDateFormats = localize(
  (language) => new Intl.DateTimeFormat(LOCALES[language], { dateStyle: 'full', timeZone: 'UTC' }),
);

function formatVenueDateTime(instant: Date): string {
  return addMinutes(instant, tzOffset(VENUE_TIME_ZONE, instant)).toISOString();
}

/** Returns `YYYY-MM-DD`. */
export function getVenueDate(instant: Date): string {
  return formatVenueDateTime(instant).slice(0, 10);
}

/** Returns `HH:mm`. */
export function getVenueTime(instant: Date): string {
  return formatVenueDateTime(instant).slice(11, 16);
}

export function getVenueInstant(date: string, time: string): Date {
  const wallClock = new Date(`${date}T${time}:00Z`);
  const venueDate = new TZDate(
    wallClock.getUTCFullYear(),
    wallClock.getUTCMonth(),
    wallClock.getUTCDate(),
    wallClock.getUTCHours(),
    wallClock.getUTCMinutes(),
    VENUE_TIME_ZONE,
  );
  return new Date(venueDate.getTime());
}

export function addCalendarDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** An `endTime` before `startTime` falls on the next day. */
export function getVenueInterval(date: string, startTime: string, endTime: string): { startsAt: Date; endsAt: Date } {
  const endDate = endTime < startTime ? addCalendarDays(date, 1) : date;
  return { startsAt: getVenueInstant(date, startTime), endsAt: getVenueInstant(endDate, endTime) };
}

export function getAgeOnDate(birthDate: string, date: string): number {
  const yearDifference = Number(date.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const isBeforeBirthday = date.slice(5) < birthDate.slice(5);
  return isBeforeBirthday ? yearDifference - 1 : yearDifference;
}

export function formatLongDate(date: string, language: Language): string {
  return longDateFormats[language].format(new Date(date));
}
