import { addSeconds } from 'date-fns/addSeconds';
import { subHours } from 'date-fns/subHours';
import { and, eq, isNotNull, lte, ne, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { EVERY_MINUTE, type Job } from '../../jobs/defineJob.js';
import { lookUpCharge } from './lookUpCharge.js';
import { MAX_ROWS_PER_RUN, processInBatches } from './processInBatches.js';
import { attemptRefund } from './refunds.js';
import { charges, refunds, type Charge } from './tables.js';

const REVIEW_AFTER_HOURS = 24;
const MIN_LOOKUP_INTERVAL_SECONDS = 30;

/** Moving `nextLookupAt` keeps an overlapping run off the charge. The interval grows with the charge's age. */
async function claimDueCharge(database: Database, chargeId: string, now: Date): Promise<Charge | undefined> {
  const backoffTime = sql`${now}::timestamptz + (${now}::timestamptz - ${charges.createdAt}) / 4`;
  const [charge] = await database
    .update(charges)
    .set({ nextLookupAt: sql`greatest(${addSeconds(now, MIN_LOOKUP_INTERVAL_SECONDS)}, ${backoffTime})` })
    .where(and(eq(charges.id, chargeId), lte(charges.nextLookupAt, now)))
    .returning();
  return charge;
}

async function reconcileCharge(dependencies: Dependencies, chargeId: string): Promise<void> {
  const charge = await claimDueCharge(dependencies.database, chargeId, dependencies.clock.now());
  if (!charge) return;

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
    const { clock, database } = dependencies;
    const dueCharges = await database
      .select({ id: charges.id })
      .from(charges)
      .where(lte(charges.nextLookupAt, clock.now()))
      .orderBy(charges.nextLookupAt)
      .limit(MAX_ROWS_PER_RUN);
    await processInBatches(dependencies, dueCharges, ({ id }) => reconcileCharge(dependencies, id));

    const dueRefunds = await database
      .select({ id: refunds.id, createdAt: refunds.createdAt })
      .from(refunds)
      .where(and(eq(refunds.status, 'pending'), lte(refunds.nextAttemptAt, clock.now())))
      .orderBy(refunds.nextAttemptAt)
      .limit(MAX_ROWS_PER_RUN);
    await processInBatches(dependencies, dueRefunds, (refund) => reconcileRefund(dependencies, refund));
  },
};
