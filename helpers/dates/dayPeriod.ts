import { toVenueTime, type Instant } from './venueTime';

export type DayPeriod = 'morning' | 'afternoon' | 'evening';

export function getDayPeriod(instant: Instant): DayPeriod {
  const time = toVenueTime(instant);
  if (time < '05:00' || time >= '18:00') {
    return 'evening';
  }
  return time < '12:00' ? 'morning' : 'afternoon';
}
