import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, sql } from 'drizzle-orm';
import { ApiError } from '../../common/ApiError.js';
import { claimIdempotencyKey, type IdempotentRequest } from '../../common/idempotency.js';
import { getFirstRow, runTransaction, type Transaction } from '../../db/database.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import type { DatabaseDependencies } from '../../dependencies.js';
import type { UserCaller } from '../auth/authenticateUser.js';
import { ensureFamily } from '../family/ensureFamily.js';
import { sessions } from '../sessions/tables.js';
import { buildOrderLines, countTickets, getSaleRefusal } from './orderRules.js';
import { activeTicketTypes, entryGrantAmount, familyMembersById } from './orderSubqueries.js';
import { readOrder, serializeOrder, type OrderViewer } from './readOrders.js';
import type { Order, OrderRequest } from './schemas.js';
import { orderHolders, orders } from './tables.js';

const DRAFT_MINUTES = 30;

const UNPAID_FIELDS = {
  status: 'draft',
  failureReason: null,
  chargeId: null,
  paymentUrl: null,
  cardBrand: null,
  cardLast4: null,
  paidAt: null,
  refundedAt: null,
} as const;

const selectDraftContext = definePreparedQuery('select_draft_context', (database) =>
  database
    .select({
      date: sessions.date,
      startTime: sessions.startTime,
      endTime: sessions.endTime,
      startsAt: sessions.startsAt,
      endsAt: sessions.endsAt,
      cancelledAt: sessions.cancelledAt,
      // Paying the new order replaces the family's pending one, so those seats are available to it.
      remainingSeatCount: sql<number>`${sessions.capacity} - ${sessions.takenSeatCount} + coalesce(${orders.seatCount}, 0)`,
      ticketTypes: activeTicketTypes,
      membersById: familyMembersById,
      entryGrantAmount,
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

const insertOrderWithHolders = definePreparedQuery('insert_order', (database) => {
  const insertedHolders = database.$with('inserted_holders').as(
    database.insert(orderHolders).values({
      orderId: sql.placeholder('id'),
      familyId: sql.placeholder('familyId'),
      holdersByLine: sql.placeholder('holdersByLine'),
    }),
  );
  return database
    .with(insertedHolders)
    .insert(orders)
    .values({
      id: sql.placeholder('id'),
      familyId: sql.placeholder('familyId'),
      userId: sql.placeholder('userId'),
      sessionId: sql.placeholder('sessionId'),
      lines: sql.placeholder('lines'),
      seatCount: sql.placeholder('seatCount'),
      totalKurus: sql.placeholder('totalKurus'),
      status: 'draft',
      createdAt: sql.placeholder('createdAt'),
      expiresAt: sql.placeholder('expiresAt'),
    })
    .returning({ sequenceNumber: orders.sequenceNumber });
});

async function insertDraft(
  transaction: Transaction,
  viewer: OrderViewer,
  { id, sessionId, lines: requestedLines }: OrderRequest & { id: string },
  now: Date,
): Promise<Order> {
  const [context] = await selectDraftContext(transaction, { sessionId, familyId: viewer.familyId });
  if (!context) throw new ApiError('not_found', { sessionId });
  const saleRefusal = getSaleRefusal(context, now);
  if (saleRefusal) throw new ApiError(saleRefusal, { sessionId });

  const { ticketTypes, membersById, remainingSeatCount } = context;
  const { lines, holdersByLine } = buildOrderLines(requestedLines, {
    ticketTypes,
    membersById,
    visitDate: context.date,
  });
  const seatCount = countTickets(lines);
  if (seatCount > remainingSeatCount) throw new ApiError('session_full', { sessionId, seatCount, remainingSeatCount });

  const draft = {
    id,
    familyId: viewer.familyId,
    userId: viewer.userId,
    sessionId,
    lines,
    holdersByLine,
    seatCount,
    totalKurus: lines.reduce((total, line) => total + line.qty * line.unitPriceKurus, 0),
    createdAt: now,
    expiresAt: addMinutes(now, DRAFT_MINUTES),
  };
  const { sequenceNumber } = getFirstRow(await insertOrderWithHolders(transaction, draft));
  return serializeOrder({ ...context, ...draft, ...UNPAID_FIELDS, sequenceNumber }, viewer);
}

/** A draft holds no seats. The capacity is checked here to refuse early, and again when the payment starts. */
export function createOrder(
  { database, clock }: DatabaseDependencies,
  caller: UserCaller,
  request: OrderRequest,
  idempotency: IdempotentRequest | null,
): Promise<Order> {
  const now = clock.now();

  return runTransaction(database, async (transaction) => {
    const id = randomUUID();
    const replayedOrderId = await claimIdempotencyKey(transaction, idempotency, id);
    const { familyId } = await ensureFamily(transaction, caller, now);
    const viewer = { userId: caller.userId, familyId };
    if (replayedOrderId) return readOrder(transaction, viewer, replayedOrderId);
    return insertDraft(transaction, viewer, { id, ...request }, now);
  });
}
