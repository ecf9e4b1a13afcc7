import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import type { UserCaller } from '../auth/authenticateUser.js';
import { users } from '../auth/tables.js';
import { canViewChild } from '../family/access.js';
import { members } from '../family/tables.js';
import { formatOrderNumber } from '../orders/orderNumber.js';
import { orders } from '../orders/tables.js';
import { sessions } from '../sessions/tables.js';
import type { Ticket } from './schemas.js';
import { tickets } from './tables.js';
import { formatTicketCode } from './ticketSecrets.js';

/** The wallet holds the tickets of this many orders: upcoming visits, soonest first, and then the latest others. */
const WALLET_ORDER_COUNT = 50;

interface StoredTicket extends Omit<typeof tickets.$inferSelect, 'orderId' | 'usedAt'> {
  usedAt: string | null;
  holderRole: (typeof members.$inferSelect)['role'] | null;
  holderName: string | null;
  holderAvatarId: string | null;
}

/** One JSON value per order is much cheaper to decode than one wide row per ticket. */
const orderTickets = sql<StoredTicket[]>`(
  SELECT json_agg(ticket ORDER BY "seatIndex") FROM (
    SELECT ${tickets.id}, seat_index AS "seatIndex", ${tickets.status}, kind, min_age AS "minAge", max_age AS "maxAge",
      qr_payload AS "qrPayload", code, used_at AS "usedAt", member_id AS "memberId", ${members.role} AS "holderRole",
      coalesce(${members.name}, ${users.displayName}) AS "holderName",
      coalesce(${members.avatarId}, ${users.avatarId}) AS "holderAvatarId"
    FROM ${tickets}
    LEFT JOIN ${members} ON ${members.id} = ${tickets.memberId}
    LEFT JOIN ${users} ON ${users.id} = ${members.userId}
    WHERE ${tickets.orderId} = ${orders.id}
  ) AS ticket)`;

function selectVisits(database: Database) {
  const isUpcoming = sql`${orders.status} = 'paid' AND ${sessions.endsAt} > ${sql.placeholder('now')}`;
  return database
    .select({
      orderId: orders.id,
      sequenceNumber: orders.sequenceNumber,
      sessionId: orders.sessionId,
      date: sessions.date,
      startTime: sessions.startTime,
      endTime: sessions.endTime,
      startsAt: sessions.startsAt,
      endsAt: sessions.endsAt,
      tickets: orderTickets,
    })
    .from(orders)
    .innerJoin(sessions, eq(sessions.id, orders.sessionId))
    .where(and(eq(orders.familyId, sql.placeholder('familyId')), isNotNull(orders.paidAt)))
    .orderBy(sql`CASE WHEN ${isUpcoming} THEN ${sessions.startsAt} END`, desc(orders.sequenceNumber));
}

const selectWalletVisits = definePreparedQuery('select_wallet_visits', (database) =>
  selectVisits(database).limit(WALLET_ORDER_COUNT),
);

type Visit = Awaited<ReturnType<typeof selectWalletVisits>>[number];

function getTicketStatus({ status }: StoredTicket, hasSessionEnded: boolean): Ticket['status'] {
  return status === 'void' || (status === 'valid' && hasSessionEnded) ? 'expired' : status;
}

function serializeVisitTickets(visit: Visit, caller: UserCaller, now: Date): Ticket[] {
  const startsAt = visit.startsAt.toISOString();
  const endsAt = visit.endsAt.toISOString();

  return visit.tickets.map((ticket) => {
    const { memberId } = ticket;
    const isHolderVisible = memberId !== null && (ticket.holderRole !== 'child' || canViewChild(caller, memberId));
    const isRefunded = ticket.status === 'refunded';
    return {
      id: ticket.id,
      orderId: visit.orderId,
      orderNumber: formatOrderNumber(visit.sequenceNumber),
      status: getTicketStatus(ticket, visit.endsAt <= now),
      kind: ticket.kind,
      minAge: ticket.minAge,
      maxAge: ticket.maxAge,
      memberId: isHolderVisible ? memberId : null,
      holderName: isHolderVisible ? ticket.holderName : null,
      holderAvatarId: isHolderVisible ? ticket.holderAvatarId : null,
      qrPayload: isRefunded ? null : ticket.qrPayload,
      ticketCode: isRefunded ? null : formatTicketCode(ticket.code),
      usedAt: ticket.usedAt && new Date(ticket.usedAt).toISOString(),
      sessionId: visit.sessionId,
      date: visit.date,
      startTime: visit.startTime,
      endTime: visit.endTime,
      startsAt,
      endsAt,
    };
  });
}

function serializeTickets(visits: Visit[], caller: UserCaller, now: Date): Ticket[] {
  return visits
    .toSorted((left, right) => +left.startsAt - +right.startsAt || left.sequenceNumber - right.sequenceNumber)
    .flatMap((visit) => serializeVisitTickets(visit, caller, now));
}

export async function listWalletTickets(database: Database, caller: UserCaller, now: Date): Promise<Ticket[]> {
  const visits = await selectWalletVisits(database, { familyId: caller.membership?.familyId ?? null, now });
  return serializeTickets(visits, caller, now);
}

export async function listAllTickets(database: Database, caller: UserCaller, now: Date): Promise<Ticket[]> {
  const visits = await selectVisits(database).execute({ familyId: caller.membership?.familyId ?? null, now });
  return serializeTickets(visits, caller, now);
}
