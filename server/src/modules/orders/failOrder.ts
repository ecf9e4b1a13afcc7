import { and, eq, type SQL } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/database.js';
import { publishUpdate } from '../live-updates/liveUpdate.js';
import { releaseSeats } from './seats.js';
import { orders, type OrderFailureReason, type OrderRow } from './tables.js';

/** Fails the pending order that matches `filter`, if there is one, and releases its seats. */
export async function failPendingOrder(
  transaction: Transaction,
  filter: SQL,
  failureReason: OrderFailureReason,
  now: Date,
): Promise<OrderRow | undefined> {
  const [order] = await transaction
    .update(orders)
    .set({ status: 'failed', failureReason, failedAt: now })
    .where(and(filter, eq(orders.status, 'pending')))
    .returning();
  if (!order) return undefined;

  if (order.familyId) await publishUpdate(transaction, { type: 'parents', familyId: order.familyId }, ['orders']);
  await releaseSeats(transaction, order.sessionId, order.seatCount);
  return order;
}

/** Returns whether a draft matched `filter`. */
export async function failDraftOrders(
  database: Database,
  filter: SQL,
  failureReason: OrderFailureReason,
  now: Date,
): Promise<boolean> {
  const { rowCount } = await database
    .update(orders)
    .set({ status: 'failed', failureReason, failedAt: now })
    .where(and(filter, eq(orders.status, 'draft')));
  return rowCount !== 0;
}
