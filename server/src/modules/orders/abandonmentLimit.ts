import { and, eq, gte, inArray } from 'drizzle-orm';
import { ApiError } from '../../common/ApiError.js';
import { getVenueDate, getVenueInstant } from '../../common/venueTime.js';
import type { Database } from '../../db/database.js';
import { charges } from '../payments/tables.js';
import { orders } from './tables.js';

const MAX_ABANDONED_ORDERS_PER_DAY = 5;

/** A hosted form holds seats for 30 minutes at no cost, so a family may leave only a few unpaid each day. */
export async function assertCanAbandonOrder(database: Database, familyId: string, now: Date): Promise<void> {
  const startOfDay = getVenueInstant(getVenueDate(now), '00:00');
  const abandonedOrders = await database
    .select({ id: orders.id })
    .from(orders)
    .innerJoin(charges, eq(charges.id, orders.chargeId))
    .where(
      and(
        eq(orders.familyId, familyId),
        gte(orders.failedAt, startOfDay),
        inArray(orders.failureReason, ['cancelled', 'payment_expired']),
        eq(charges.method, 'hosted_form'),
      ),
    );
  if (abandonedOrders.length >= MAX_ABANDONED_ORDERS_PER_DAY) {
    throw new ApiError('too_many_abandoned_orders', { maxCount: MAX_ABANDONED_ORDERS_PER_DAY });
  }
}
