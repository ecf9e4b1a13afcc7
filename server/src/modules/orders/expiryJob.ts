import { and, eq, lte } from 'drizzle-orm';
import { runTransaction } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { EVERY_MINUTE, type Job } from '../../jobs/defineJob.js';
import { lookUpCharge } from '../payments/lookUpCharge.js';
import { MAX_ROWS_PER_RUN, processInBatches } from '../payments/processInBatches.js';
import { charges, type Charge } from '../payments/tables.js';
import { failDraftOrders, failPendingOrder } from './failOrder.js';
import { orders } from './tables.js';

/** The seats are released even when the lookup fails or is undecided. A success that follows is refunded. */
async function expireReservation(dependencies: Dependencies, charge: Charge): Promise<void> {
  await lookUpCharge(dependencies, charge);
  await runTransaction(dependencies.database, (transaction) =>
    failPendingOrder(transaction, eq(orders.chargeId, charge.id), 'payment_expired', dependencies.clock.now()),
  );
}

export const orderExpiryJob: Job = {
  name: 'expire_orders',
  schedule: EVERY_MINUTE,
  async run(dependencies) {
    const { clock, database } = dependencies;
    const isExpired = lte(orders.expiresAt, clock.now());
    await failDraftOrders(database, isExpired, 'order_expired', clock.now());

    const rows = await database
      .select({ charge: charges })
      .from(orders)
      .innerJoin(charges, eq(charges.id, orders.chargeId))
      .where(and(eq(orders.status, 'pending'), isExpired))
      .orderBy(orders.expiresAt)
      .limit(MAX_ROWS_PER_RUN);
    const expiredCharges = rows.map((row) => row.charge);
    await processInBatches(dependencies, expiredCharges, (charge) => expireReservation(dependencies, charge));
  },
};
