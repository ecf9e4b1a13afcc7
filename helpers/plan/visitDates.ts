import { addCalendarDays, toVenueDate } from '@/helpers/dates/venueTime';
import type { Activity, Session, Ticket } from '@/services/api/generated';

import { getRemainingStartTimes } from './startTimes';

export type PlanSession = Pick<Session, 'id' | 'date' | 'startTime' | 'endTime' | 'startsAt' | 'endsAt'>;

/** The sessions that the family has tickets for, earliest first. */
export function listTicketSessions(tickets: Ticket[]): PlanSession[] {
  const sessionsById = new Map<string, PlanSession>();
  for (const { status, sessionId: id, date, startTime, endTime, startsAt, endsAt } of tickets) {
    if (status !== 'refunded') {
      sessionsById.set(id, { id, date, startTime, endTime, startsAt, endsAt });
    }
  }
  return [...sessionsById.values()].sort((first, second) => first.startsAt.localeCompare(second.startsAt));
}

interface DefaultDateSources {
  tickets: Ticket[];
  /** The dates of the upcoming plans that have items, ascending. */
  plannedDates: string[];
  activities: Activity[];
}

/** The next visit, else the next planned date, else the first date on which an activity can still be started. */
export function getDefaultPlanDate({ tickets, plannedDates, activities }: DefaultDateSources, now: Date): string {
  const today = toVenueDate(now);
  const nextSession = listTicketSessions(tickets).find(
    ({ date, endsAt }) => date >= today && Date.parse(endsAt) > now.getTime(),
  );
  const isClosedForToday =
    activities.length > 0 && activities.every((activity) => getRemainingStartTimes(activity, today, now).length === 0);
  const firstOpenDate = isClosedForToday ? addCalendarDays(today, 1) : today;
  return nextSession?.date ?? plannedDates.find((date) => date >= firstOpenDate) ?? firstOpenDate;
}
