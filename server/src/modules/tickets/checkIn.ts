import { secondsInMinute } from 'date-fns/constants';
import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, or, sql } from 'drizzle-orm';
import { ApiError } from '../../common/ApiError.js';
import { claimIdempotencyKey, type IdempotentRequest } from '../../common/idempotency.js';
import type { RateLimit } from '../../common/rateLimiter.js';
import { runTransaction, type Database, type Transaction } from '../../db/database.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import type { Dependencies } from '../../dependencies.js';
import { getVenueSettings } from '../catalog/venueSettings.js';
import { members } from '../family/tables.js';
import { moveWristband } from '../family/wristbands.js';
import { publishUpdate } from '../live-updates/liveUpdate.js';
import { orders } from '../orders/tables.js';
import { sessions } from '../sessions/tables.js';
import { creditEntryGrant } from '../wallets/ledger.js';
import type { CheckIn, CheckInRequest } from './schemas.js';
import { tickets } from './tables.js';

const EARLY_ADMISSION_MINUTES = 30;

/** Typed codes that match no ticket, per API key. */
const TYPED_CODE_LIMIT: RateLimit = { name: 'ticket_code', maxCount: 20, windowSeconds: secondsInMinute };

const hasPresentedSecret = or(
  eq(tickets.qrPayload, sql.placeholder('qrPayload')),
  eq(tickets.code, sql.placeholder('ticketCode')),
);

const selectTicket = definePreparedQuery('select_check_in_ticket', (database) =>
  database
    .select({
      id: tickets.id,
      orderId: tickets.orderId,
      kind: tickets.kind,
      status: tickets.status,
      usedAt: tickets.usedAt,
      childId: members.id,
      familyId: orders.familyId,
      sessionId: orders.sessionId,
      startsAt: sessions.startsAt,
      endsAt: sessions.endsAt,
      cancelledAt: sessions.cancelledAt,
    })
    .from(tickets)
    .innerJoin(orders, eq(orders.id, tickets.orderId))
    .innerJoin(sessions, eq(sessions.id, orders.sessionId))
    .leftJoin(members, and(eq(members.id, tickets.memberId), sql`${members.role} = 'child'`))
    .where(hasPresentedSecret),
);

const lockChild = definePreparedQuery('lock_check_in_child', (database) =>
  database
    .select({ id: members.id })
    .from(members)
    .where(eq(members.id, sql.placeholder('childId')))
    .for('key share'),
);

const markUsed = definePreparedQuery('mark_ticket_used', (database) =>
  database
    .update(tickets)
    .set({ status: 'used', usedAt: sql`${sql.placeholder('now')}` })
    .where(and(hasPresentedSecret, sql`${tickets.status} = 'valid'`)),
);

type GateTicket = Awaited<ReturnType<typeof selectTicket>>[number];

function getSecrets({ qrPayload, ticketCode }: CheckInRequest): Record<string, string | null> {
  return { qrPayload: qrPayload ?? null, ticketCode: ticketCode ?? null };
}

async function getTicket(database: Database, request: CheckInRequest): Promise<GateTicket> {
  const [ticket] = await selectTicket(database, getSecrets(request));
  if (!ticket) throw new ApiError('ticket_not_found');
  return ticket;
}

function assertAdmissible(ticket: GateTicket, now: Date): void {
  if (ticket.cancelledAt) throw new ApiError('session_cancelled', { sessionId: ticket.sessionId });
  if (ticket.status === 'refunded') throw new ApiError('ticket_refunded');
  if (ticket.status === 'void') throw new ApiError('ticket_void');
  if (ticket.status === 'used') throw new ApiError('already_used', { usedAt: ticket.usedAt });
  if (now >= ticket.endsAt) throw new ApiError('ticket_expired', { endsAt: ticket.endsAt });

  const admitsFrom = subMinutes(ticket.startsAt, EARLY_ADMISSION_MINUTES);
  if (now < admitsFrom) throw new ApiError('too_early', { admitsFrom });
}

async function admit(transaction: Transaction, ticket: GateTicket, request: CheckInRequest, now: Date): Promise<void> {
  assertAdmissible(ticket, now);
  const { childId, familyId } = ticket;
  const { wristbandCode } = request;
  if (childId && wristbandCode) await moveWristband(transaction, { memberId: childId, wristbandCode });
  else if (childId) await lockChild(transaction, { childId });

  const { rowCount } = await markUsed(transaction, { ...getSecrets(request), now });
  if (rowCount === 0) {
    // Another gate, a refund or a secret rotation came first. The current row names which.
    assertAdmissible(await getTicket(transaction, request), now);
    throw new ApiError('already_used');
  }
  if (!familyId) return;

  if (childId && ticket.kind === 'child') {
    const { entryGrantAmount: amount } = await getVenueSettings(transaction);
    await creditEntryGrant(transaction, { familyId, memberId: childId, ticketId: ticket.id, amount, now });
  }
  await publishUpdate(transaction, { type: 'family', familyId }, ['tickets', 'members']);
}

export async function checkIn(
  { clock, database, rateLimiter }: Dependencies,
  apiKeyId: string,
  request: CheckInRequest,
  idempotency: IdempotentRequest | null,
): Promise<CheckIn> {
  if (request.ticketCode) await rateLimiter.consume(TYPED_CODE_LIMIT, apiKeyId);
  const ticket = await getTicket(database, request);
  if (request.ticketCode) await rateLimiter.restore(TYPED_CODE_LIMIT, apiKeyId);

  const now = clock.now();
  const usedAt = await runTransaction(database, async (transaction) => {
    const isReplay = (await claimIdempotencyKey(transaction, idempotency, ticket.id)) !== null;
    if (isReplay) return (await getTicket(transaction, request)).usedAt ?? now;

    await admit(transaction, ticket, request, now);
    return now;
  });

  const { id: ticketId, orderId, sessionId, kind, childId } = ticket;
  return {
    ticketId,
    status: 'used',
    orderId,
    sessionId,
    kind,
    usedAt: usedAt.toISOString(),
    hasChildProfile: childId !== null,
  };
}
