import { and, eq, gt, inArray, isNotNull } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/database.js';
import { sessions } from '../sessions/tables.js';
import { countValidTickets } from '../tickets/familyTickets.js';
import { tickets } from '../tickets/tables.js';
import { failDraftOrders, failPendingOrder } from './failOrder.js';
import { refundPaidOrder } from './refundOrder.js';
import { releaseSeats } from './seats.js';
import { orders } from './tables.js';

export async function hasValidTicketsOrPendingOrder(database: Database, familyId: string, now: Date): Promise<boolean> {
  const pendingOrderCount = await database.$count(
    orders,
    and(eq(orders.familyId, familyId), eq(orders.status, 'pending')),
  );
  return pendingOrderCount > 0 || (await countValidTickets(database, familyId, now)) > 0;
}

/** Call it before checking the orders of a family that is being deleted: no payment can start after it. */
export async function cancelDraftOrders(transaction: Transaction, familyId: string, now: Date): Promise<void> {
  await failDraftOrders(transaction, eq(orders.familyId, familyId), 'cancelled', now);
}

/**
 * For a parent who leaves the family, whose open payment would buy tickets that they can no longer see. It locks the
 * session, so commit soon after it.
 */
export async function cancelPendingOrderOfPayer(transaction: Transaction, userId: string, now: Date): Promise<void> {
  await failPendingOrder(transaction, eq(orders.userId, userId), 'cancelled', now);
}

async function voidUnusedTickets(transaction: Transaction, order: { id: string; sessionId: string }): Promise<void> {
  const voidedTickets = await transaction
    .update(tickets)
    .set({ status: 'void' })
    .where(and(eq(tickets.orderId, order.id), eq(tickets.status, 'valid')))
    .returning({ id: tickets.id });
  await releaseSeats(transaction, order.sessionId, voidedTickets.length);
}

/**
 * Call it before deleting a family with its owner. It fails the unpaid orders, refunds the unused orders that another
 * parent paid for, and voids the remaining unused tickets. It locks sessions, so commit soon after it.
 */
export async function closeFamilyOrders(
  transaction: Transaction,
  { familyId, ownerUserId }: { familyId: string; ownerUserId: string },
  now: Date,
): Promise<void> {
  await cancelDraftOrders(transaction, familyId, now);
  // The back office's free text can name a person.
  await transaction
    .update(orders)
    .set({ refundNote: null })
    .where(and(eq(orders.familyId, familyId), isNotNull(orders.refundNote)));

  const openOrders = await transaction
    .select({ id: orders.id, sessionId: orders.sessionId, userId: orders.userId })
    .from(orders)
    .innerJoin(sessions, eq(sessions.id, orders.sessionId))
    .where(and(eq(orders.familyId, familyId), inArray(orders.status, ['pending', 'paid']), gt(sessions.endsAt, now)))
    .orderBy(orders.sessionId, orders.id)
    .for('no key update', { of: orders });

  for (const order of openOrders) {
    await failPendingOrder(transaction, eq(orders.id, order.id), 'cancelled', now);
    const usedCount = await transaction.$count(tickets, and(eq(tickets.orderId, order.id), eq(tickets.status, 'used')));
    if (order.userId !== ownerUserId && usedCount === 0) await refundPaidOrder(transaction, order.id, null, now);
    await voidUnusedTickets(transaction, order);
  }
}
