import { createValidationError, type FieldError } from '../../common/ApiError.js';
import { assertNoFieldErrors, checkEntries, checkField } from '../../common/fieldErrors.js';
import { addCalendarDays, getVenueDate, getVenueInterval } from '../../common/venueTime.js';
import { WEEKDAYS, type SessionRequest, type SessionSchedule } from './schemas.js';

const MAX_SESSION_COUNT = 5000;
const MAX_DAYS_AHEAD = 731;

export interface ScheduledSession {
  /** The field path of the schedule in the catalog file. */
  schedulePath: string;
  values: SessionRequest & { startsAt: Date; endsAt: Date };
}

/** Keyed by `getSessionKey`. */
export type ScheduledSessions = Map<string, ScheduledSession>;

/** Imports identify a session by its start. */
export function getSessionKey({ date, startTime }: Pick<SessionRequest, 'date' | 'startTime'>): string {
  return `${date} ${startTime}`;
}

function checkSchedule({ firstDate, lastDate, startTime, endTime }: SessionSchedule, maxDate: string): FieldError[] {
  return [
    ...checkField(firstDate <= lastDate, 'lastDate', `lastDate=${lastDate} is before firstDate=${firstDate}`),
    ...checkField(lastDate <= maxDate, 'lastDate', `Expected a date up to ${maxDate}`),
    ...checkField(startTime !== endTime, 'endTime', `Expected a time other than startTime=${startTime}`),
  ];
}

function listScheduleDates(schedule: SessionSchedule, minDate: string): string[] {
  const weekdayIndexes = schedule.weekdays.map((weekday) => WEEKDAYS.indexOf(weekday));
  const firstDate = schedule.firstDate > minDate ? schedule.firstDate : minDate;
  const dates = [];
  for (let date = firstDate; date <= schedule.lastDate; date = addCalendarDays(date, 1)) {
    if (weekdayIndexes.includes(new Date(date).getUTCDay()) && !schedule.excludedDates.includes(date)) dates.push(date);
  }
  return dates;
}

/** Turns recurring schedules into the sessions that have not ended at `now`. */
export function expandSchedules(schedules: SessionSchedule[], now: Date): ScheduledSessions {
  const today = getVenueDate(now);
  const maxDate = addCalendarDays(today, MAX_DAYS_AHEAD);
  assertNoFieldErrors(checkEntries('sessions', schedules, (schedule) => checkSchedule(schedule, maxDate)));

  const scheduledSessions: ScheduledSessions = new Map();
  for (const [index, schedule] of schedules.entries()) {
    const { startTime, endTime, capacity } = schedule;
    const schedulePath = `sessions.${index}`;

    // A session that started yesterday can still be running.
    for (const date of listScheduleDates(schedule, addCalendarDays(today, -1))) {
      const values = { date, startTime, endTime, capacity, ...getVenueInterval(date, startTime, endTime) };
      if (values.endsAt <= now) continue;

      const key = getSessionKey(values);
      const duplicate = scheduledSessions.get(key);
      if (duplicate) {
        const message = `${duplicate.schedulePath} also starts a session at ${key}`;
        throw createValidationError([{ path: `${schedulePath}.startTime`, message }]);
      }
      scheduledSessions.set(key, { schedulePath, values });
    }

    if (scheduledSessions.size > MAX_SESSION_COUNT) {
      throw createValidationError([{ path: 'sessions', message: `Expected at most ${MAX_SESSION_COUNT} sessions` }]);
    }
  }
  return scheduledSessions;
}
