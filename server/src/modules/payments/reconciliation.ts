import { addSeconds } from 'date-fns/addSeconds';
import { subHours } from 'date-fns/subHours';
import { and, eq, inArray, isNotNull, lte, ne, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { EVERY_MINUTE, type Job } from '../../jobs/defineJob.js';
import { lookUpCharge } from './lookUpCharge.js';
import { processInBatches } from './processInBatches.js';
import { attemptRefund } from './refunds.js';
import { charges, refunds, type Charge } from './tables.js';

const REVIEW_AFTER_HOURS = 24;
const MIN_LOOKUP_INTERVAL_SECONDS = 30;
const MAX_ROWS_PER_RUN = 1000;

/** Moving `nextLookupAt` keeps an overlapping run off these rows. The interval grows with the charge's age. */
function claimDueCharges(database: Database, now: Date): Promise<Charge[]> {
  const dueChargeIds = database
    .select({ id: charges.id })
    .from(charges)
    .where(lte(charges.nextLookupAt, now))
    .orderBy(charges.nextLookupAt)
    .limit(MAX_ROWS_PER_RUN)
    .for('no key update', { skipLocked: true });
  const backoffTime = sql`${now}::timestamptz + (${now}::timestamptz - ${charges.createdAt}) / 4`;

  return database
    .update(charges)
    .set({ nextLookupAt: sql`greatest(${addSeconds(now, MIN_LOOKUP_INTERVAL_SECONDS)}, ${backoffTime})` })
    .where(inArray(charges.id, dueChargeIds))
    .returning();
}

async function reconcileCharge(dependencies: Dependencies, charge: Charge): Promise<void> {
  await lookUpCharge(dependencies, charge);
  if (charge.createdAt > subHours(dependencies.clock.now(), REVIEW_AFTER_HOURS)) return;

  const { rowCount } = await dependencies.database
    .update(charges)
    .set({ status: 'needs_review', nextLookupAt: null })
    .where(and(eq(charges.id, charge.id), isNotNull(charges.nextLookupAt)));
  if (rowCount) dependencies.logger.error({ chargeId: charge.id }, 'Charge needs review');
}

async function reconcileRefund(dependencies: Dependencies, refund: { id: string; createdAt: Date }): Promise<void> {
  await attemptRefund(dependencies, refund.id);
  if (refund.createdAt > subHours(dependencies.clock.now(), REVIEW_AFTER_HOURS)) return;

  const { rowCount } = await dependencies.database
    .update(refunds)
    .set({ status: 'needs_review' })
    .where(and(eq(refunds.id, refund.id), ne(refunds.status, 'succeeded')));
  if (rowCount) dependencies.logger.error({ refundId: refund.id }, 'Refund needs review');
}

export const reconciliationJob: Job = {
  name: 'reconcile_payments',
  schedule: EVERY_MINUTE,
  async run(dependencies) {
    const { clock, database, logger } = dependencies;
    const dueCharges = await claimDueCharges(database, clock.now());
    await processInBatches(logger, dueCharges, (charge) => reconcileCharge(dependencies, charge));

    const dueRefunds = await database
      .select({ id: refunds.id, createdAt: refunds.createdAt })
      .from(refunds)
      .where(and(eq(refunds.status, 'pending'), lte(refunds.nextAttemptAt, clock.now())))
      .orderBy(refunds.nextAttemptAt)
      .limit(MAX_ROWS_PER_RUN);
    await processInBatches(logger, dueRefunds, (refund) => reconcileRefund(dependencies, refund));
  },
};
