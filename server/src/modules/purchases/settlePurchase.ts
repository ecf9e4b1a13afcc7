import { subSeconds } from 'date-fns/subSeconds';
import { and, eq, lte, not, sql, type SQL } from 'drizzle-orm';
import { runTransaction, type Database } from '../../db/database.js';
import { EVERY_MINUTE, type Job } from '../../jobs/defineJob.js';
import { members } from '../family/tables.js';
import { publishUpdate } from '../live-updates/liveUpdate.js';
import type { ChargeOwner } from '../payments/chargeOwner.js';
import { purchases, type PurchaseRow } from './tables.js';

/** The till stops waiting after this long, so a later payment must not capture the purchase. */
const AUTHORIZATION_TIMEOUT_SECONDS = 10;

type StatusChange = Pick<typeof purchases.$inferInsert, 'status' | 'declineReason' | 'refundedAt'>;

const isAuthorized = sql`${purchases.status} = 'authorized'`;

export async function publishPurchaseUpdate(database: Database, familyId: string, memberId: string): Promise<void> {
  await publishUpdate(database, { type: 'parents', familyId, memberId }, ['purchases', 'members']);
}

/** Changes the purchases that match `filter`, tells their viewers, and returns the changed rows. */
export async function changePurchaseStatus(
  transaction: Database,
  filter: SQL | undefined,
  change: StatusChange,
): Promise<PurchaseRow[]> {
  const rows = await transaction.update(purchases).set(change).where(filter).returning();
  for (const { memberId } of rows) {
    const [payer] = memberId
      ? await transaction
          .select({ id: members.id, familyId: members.familyId })
          .from(members)
          .where(eq(members.id, memberId))
      : [];
    if (payer) await publishPurchaseUpdate(transaction, payer.familyId, payer.id);
  }
  return rows;
}

/** Declines the purchases that match `filter` and still wait for the processor. A later payment is refunded. */
export async function declineUnresolvedPurchases(transaction: Database, filter: SQL | undefined): Promise<void> {
  await changePurchaseStatus(transaction, and(filter, isAuthorized), {
    status: 'declined',
    declineReason: 'processor_timeout',
  });
}

export function createTimedOutFilter(now: Date): SQL {
  return lte(purchases.createdAt, subSeconds(now, AUTHORIZATION_TIMEOUT_SECONDS));
}

export const purchaseChargeOwner: ChargeOwner = {
  async acceptPayment(transaction, charge, now) {
    const isThisPurchase = eq(purchases.chargeId, charge.id);
    const filter = and(isThisPurchase, isAuthorized, not(createTimedOutFilter(now)));
    const capturedRows = await changePurchaseStatus(transaction, filter, { status: 'captured' });
    if (capturedRows.length > 0) return true;

    // This payment will be refunded, so a concurrent settlement with an earlier `now` must not capture the purchase.
    await declineUnresolvedPurchases(transaction, isThisPurchase);
    return false;
  },
  async rejectPayment(transaction, charge, reason) {
    await changePurchaseStatus(transaction, and(eq(purchases.chargeId, charge.id), isAuthorized), {
      status: 'declined',
      declineReason: reason === 'payment_expired' ? 'processor_timeout' : reason,
    });
  },
};

/** A request declines its own unresolved purchase. This job covers an instance that stopped in between. */
export const declineTimedOutPurchasesJob: Job = {
  name: 'decline_timed_out_purchases',
  schedule: EVERY_MINUTE,
  run: ({ database, clock }) =>
    runTransaction(database, (transaction) =>
      declineUnresolvedPurchases(transaction, createTimedOutFilter(clock.now())),
    ),
};
