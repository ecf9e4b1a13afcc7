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

function buildTicketQuery(database: Database, orderCount: number) {
  const isUpcoming = sql`${orders.status} = 'paid' AND ${sessions.endsAt} > ${sql.placeholder('now')}`;
  const visits = database
    .select({
      orderId: orders.id,
      sequenceNumber: orders.sequenceNumber,
      sessionId: orders.sessionId,
      date: sessions.date,
      startTime: sessions.startTime,
      endTime: sessions.endTime,
      startsAt: sessions.startsAt,
      endsAt: sessions.endsAt,
    })
    .from(orders)
    .innerJoin(sessions, eq(sessions.id, orders.sessionId))
    .where(and(eq(orders.familyId, sql.placeholder('familyId')), isNotNull(orders.paidAt)))
    .orderBy(sql`CASE WHEN ${isUpcoming} THEN ${sessions.startsAt} END`, desc(orders.sequenceNumber))
    .limit(orderCount)
    .as('visits');

  return database
    .select({
      orderId: visits.orderId,
      sequenceNumber: visits.sequenceNumber,
      sessionId: visits.sessionId,
      date: visits.date,
      startTime: visits.startTime,
      endTime: visits.endTime,
      startsAt: visits.startsAt,
      endsAt: visits.endsAt,
      id: tickets.id,
      status: tickets.status,
      kind: tickets.kind,
      minAge: tickets.minAge,
      maxAge: tickets.maxAge,
      qrPayload: tickets.qrPayload,
      code: tickets.code,
      usedAt: tickets.usedAt,
      memberId: tickets.memberId,
      holderRole: members.role,
      holderName: sql<string | null>`coalesce(${members.name}, ${users.displayName})`,
      holderAvatarId: sql<string | null>`coalesce(${members.avatarId}, ${users.avatarId})`,
    })
    .from(visits)
    .innerJoin(tickets, eq(tickets.orderId, visits.orderId))
    .leftJoin(members, eq(members.id, tickets.memberId))
    .leftJoin(users, eq(users.id, members.userId))
    .orderBy(visits.startsAt, visits.sequenceNumber, tickets.seatIndex);
}

const selectWalletTickets = definePreparedQuery('select_wallet_tickets', (database) =>
  buildTicketQuery(database, WALLET_ORDER_COUNT),
);

type TicketView = Awaited<ReturnType<typeof selectWalletTickets>>[number];

function getTicketStatus({ status, endsAt }: TicketView, now: Date): Ticket['status'] {
  if (status === 'void' || (status === 'valid' && endsAt <= now)) return 'expired';
  return status;
}

function serializeTicket(row: TicketView, caller: UserCaller, now: Date): Ticket {
  const isHolderVisible = row.memberId !== null && (row.holderRole !== 'child' || canViewChild(caller, row.memberId));
  const isRefunded = row.status === 'refunded';
  return {
    id: row.id,
    orderId: row.orderId,
    orderNumber: formatOrderNumber(row.sequenceNumber),
    status: getTicketStatus(row, now),
    kind: row.kind,
    minAge: row.minAge,
    maxAge: row.maxAge,
    memberId: isHolderVisible ? row.memberId : null,
    holderName: isHolderVisible ? row.holderName : null,
    holderAvatarId: isHolderVisible ? row.holderAvatarId : null,
    qrPayload: isRefunded ? null : row.qrPayload,
    ticketCode: isRefunded ? null : formatTicketCode(row.code),
    usedAt: row.usedAt?.toISOString() ?? null,
    sessionId: row.sessionId,
    date: row.date,
    startTime: row.startTime,
    endTime: row.endTime,
    startsAt: row.startsAt.toISOString(),
    endsAt: row.endsAt.toISOString(),
  };
}

export async function listWalletTickets(database: Database, caller: UserCaller, now: Date): Promise<Ticket[]> {
  const rows = await selectWalletTickets(database, { familyId: caller.membership?.familyId ?? null, now });
  return rows.map((row) => serializeTicket(row, caller, now));
}

export async function listAllTickets(database: Database, caller: UserCaller, now: Date): Promise<Ticket[]> {
  const query = buildTicketQuery(database, Number.MAX_SAFE_INTEGER);
  const rows = await query.execute({ familyId: caller.membership?.familyId ?? null, now });
  return rows.map((row) => serializeTicket(row, caller, now));
}
