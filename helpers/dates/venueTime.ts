import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

/** Europe/Istanbul has been UTC+3 all year since 2016. A constant avoids `Intl` time zones, which Hermes may reject. */
const VENUE_UTC_OFFSET_MS = 3 * millisecondsInHour;

/** A `Date`, an ISO 8601 string with an offset, or epoch milliseconds. */
export type Instant = Date | string | number;

function toVenueIsoString(instant: Instant): string {
  return new Date(new Date(instant).getTime() + VENUE_UTC_OFFSET_MS).toISOString();
}

/** The venue's `YYYY-MM-DD` date at `instant`. */
export function toVenueDate(instant: Instant): string {
  return toVenueIsoString(instant).slice(0, 10);
}

/** The venue's `HH:mm` time at `instant`. */
export function toVenueTime(instant: Instant): string {
  return toVenueIsoString(instant).slice(11, 16);
}

/** The instant at which the venue's clock shows `time` (`HH:mm`) on `date` (`YYYY-MM-DD`). */
export function toInstant(date: string, time: string): Date {
  return new Date(Date.parse(`${date}T${time}:00Z`) - VENUE_UTC_OFFSET_MS);
}

export function addCalendarDays(date: string, dayCount: number): string {
  return toVenueDate(toInstant(date, '00:00').getTime() + dayCount * millisecondsInDay);
}
