import { addCalendarDays, toInstant, toVenueDate } from '@/helpers/dates/venueTime';
import type { Ticket } from '@/services/api/generated';

/** The fields of a 10:00–14:00 session, `dayOffset` days from today. */
export function createSessionTimes(dayOffset: number) {
  const date = addCalendarDays(toVenueDate(new Date()), dayOffset);
  return {
    date,
    startTime: '10:00',
    endTime: '14:00',
    startsAt: toInstant(date, '10:00').toISOString(),
    endsAt: toInstant(date, '14:00').toISOString(),
  };
}

/** A valid child ticket for a session in a week. */
export function createTicket(overrides: Partial<Ticket> = {}): Ticket {
  return {
    id: 'ticket-defne',
    orderId: 'order-1',
    orderNumber: 'MK-20418',
    status: 'valid',
    kind: 'child',
    minAge: 4,
    maxAge: 14,
    memberId: 'member-defne',
    holderName: 'Defne',
    holderAvatarId: 'child-1',
    qrPayload: 'ticket-secret',
    ticketCode: 'K7M2P-9XW4R',
    usedAt: null,
    sessionId: 'session-1',
    ...createSessionTimes(7),
    ...overrides,
  };
}
