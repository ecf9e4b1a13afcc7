import { toVenueDate } from '@/helpers/dates/venueTime';
import type { Ticket, TicketStatus } from '@/services/api/generated';

type SessionTimes = Pick<Ticket, 'date' | 'startTime' | 'endTime' | 'startsAt' | 'endsAt'>;

/** The tickets of one order, which share a session. */
export interface TicketGroup {
  orderId: string;
  status: TicketStatus;
  session: SessionTimes;
  tickets: Ticket[];
}

/** A group has the first of these statuses that one of its tickets has. */
const GROUP_STATUS_PRIORITY: TicketStatus[] = ['valid', 'used', 'expired', 'refunded'];

function hasEnded(session: SessionTimes, now: Date): boolean {
  return Date.parse(session.endsAt) <= now.getTime();
}

/** Groups by order, earliest session first. A cached valid ticket expires at `now` without a call to the server. */
export function groupTickets(tickets: Ticket[], now: Date): TicketGroup[] {
  const groups = new Map<string, TicketGroup>();

  for (const ticket of tickets) {
    const { orderId } = ticket;
    const status = ticket.status === 'valid' && hasEnded(ticket, now) ? 'expired' : ticket.status;
    const group = groups.get(orderId) ?? { orderId, status, session: ticket, tickets: [] };

    group.tickets.push({ ...ticket, status });
    if (GROUP_STATUS_PRIORITY.indexOf(status) < GROUP_STATUS_PRIORITY.indexOf(group.status)) {
      group.status = status;
    }
    groups.set(orderId, group);
  }
  return [...groups.values()].sort(
    (first, second) => Date.parse(first.session.startsAt) - Date.parse(second.session.startsAt),
  );
}

/** True on the session's date, and after midnight while a session of the previous date is still running. */
export function isSessionToday(session: SessionTimes, now: Date): boolean {
  return session.date <= toVenueDate(now) && !hasEnded(session, now);
}

/** Today's visits that have not ended, checked in or not. Without any, the next visit. */
export function getCurrentVisits(groups: TicketGroup[], now: Date): TicketGroup[] {
  const visits = groups.filter(({ status, session }) => ['valid', 'used'].includes(status) && !hasEnded(session, now));
  const todaysVisits = visits.filter(({ session }) => isSessionToday(session, now));
  return todaysVisits.length > 0 ? todaysVisits : visits.slice(0, 1);
}
