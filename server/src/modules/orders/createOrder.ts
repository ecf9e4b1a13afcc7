import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, sql } from 'drizzle-orm';
import { ApiError } from '../../common/ApiError.js';
import { claimIdempotencyKey, type IdempotentRequest } from '../../common/idempotency.js';
import { runTransaction, type Transaction } from '../../db/database.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import type { DatabaseDependencies } from '../../dependencies.js';
import type { UserCaller } from '../auth/authenticateUser.js';
import { ticketTypes } from '../catalog/tables.js';
import { ensureFamily } from '../family/ensureFamily.js';
import { members } from '../family/tables.js';
import { sessions } from '../sessions/tables.js';
import { buildOrderLines, countTickets, getSaleRefusal } from './orderRules.js';
import { readOrder } from './readOrders.js';
import type { Order, OrderRequest } from './schemas.js';
import { orderHolders, orders } from './tables.js';

const DRAFT_MINUTES = 30;

const selectSession = definePreparedQuery('select_order_session', (database) =>
  database
    .select({
      date: sessions.date,
      endsAt: sessions.endsAt,
      cancelledAt: sessions.cancelledAt,
      remainingSeatCount: sql<number>`${sessions.capacity} - ${sessions.takenSeatCount}`,
      // Paying the new order replaces the family's pending one, so those seats are available to it.
      ownSeatCount: sql<number>`coalesce(${orders.seatCount}, 0)`,
    })
    .from(sessions)
    .leftJoin(
      orders,
      and(
        eq(orders.familyId, sql.placeholder('familyId')),
        sql`${orders.status} = 'pending'`,
        eq(orders.sessionId, sessions.id),
      ),
    )
    .where(eq(sessions.id, sql.placeholder('sessionId'))),
);

const selectTicketTypes = definePreparedQuery('select_order_ticket_types', (database) =>
  database.select().from(ticketTypes).where(eq(ticketTypes.isActive, true)),
);

const selectFamilyMembers = definePreparedQuery('select_order_family_members', (database) =>
  database
    .select({ id: members.id, birthDate: members.birthDate })
    .from(members)
    .where(eq(members.familyId, sql.placeholder('familyId'))),
);

const insertOrder = definePreparedQuery('insert_order', (database) =>
  database.insert(orders).values({
    id: sql.placeholder('orderId'),
    familyId: sql.placeholder('familyId'),
    userId: sql.placeholder('userId'),
    sessionId: sql.placeholder('sessionId'),
    lines: sql.placeholder('lines'),
    seatCount: sql.placeholder('seatCount'),
    totalKurus: sql.placeholder('totalKurus'),
    status: 'draft',
    createdAt: sql.placeholder('createdAt'),
    expiresAt: sql.placeholder('expiresAt'),
  }),
);

const insertHolders = definePreparedQuery('insert_order_holders', (database) =>
  database.insert(orderHolders).values({
    orderId: sql.placeholder('orderId'),
    familyId: sql.placeholder('familyId'),
    holdersByLine: sql.placeholder('holdersByLine'),
  }),
);

async function insertDraft(
  transaction: Transaction,
  { orderId, familyId, userId }: { orderId: string; familyId: string; userId: string },
  { sessionId, lines: requestedLines }: OrderRequest,
  now: Date,
): Promise<void> {
  const [session] = await selectSession(transaction, { sessionId, familyId });
  if (!session) throw new ApiError('not_found', { sessionId });
  const saleRefusal = getSaleRefusal(session, now);
  if (saleRefusal) throw new ApiError(saleRefusal, { sessionId });

  const hasMemberHolder = requestedLines.some((line) => line.holders?.some((holder) => holder.memberId));
  const { lines, holdersByLine } = buildOrderLines(requestedLines, {
    ticketTypes: await selectTicketTypes(transaction),
    familyMembers: hasMemberHolder ? await selectFamilyMembers(transaction, { familyId }) : [],
    visitDate: session.date,
  });

  const seatCount = countTickets(lines);
  const remainingSeatCount = session.remainingSeatCount + session.ownSeatCount;
  if (seatCount > remainingSeatCount) throw new ApiError('session_full', { sessionId, seatCount, remainingSeatCount });

  await insertOrder(transaction, {
    orderId,
    familyId,
    userId,
    sessionId,
    lines,
    seatCount,
    totalKurus: lines.reduce((total, line) => total + line.qty * line.unitPriceKurus, 0),
    createdAt: now,
    expiresAt: addMinutes(now, DRAFT_MINUTES),
  });
  await insertHolders(transaction, { orderId, familyId, holdersByLine });
}

/** A draft holds no seats. The capacity is checked here to refuse early, and again when the payment starts. */
export function createOrder(
  { database, clock }: DatabaseDependencies,
  caller: UserCaller,
  request: OrderRequest,
  idempotency: IdempotentRequest | null,
): Promise<Order> {
  const now = clock.now();
  const { userId } = caller;

  return runTransaction(database, async (transaction) => {
    const orderId = randomUUID();
    const replayedOrderId = await claimIdempotencyKey(transaction, idempotency, orderId);
    const { familyId } = await ensureFamily(transaction, caller, now);
    if (!replayedOrderId) await insertDraft(transaction, { orderId, familyId, userId }, request, now);
    return readOrder(transaction, { userId, familyId }, replayedOrderId ?? orderId);
  });
}
