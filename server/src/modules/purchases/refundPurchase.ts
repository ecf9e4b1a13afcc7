import { and, eq } from 'drizzle-orm';
import { ApiError } from '../../common/ApiError.js';
import { claimIdempotencyKey, type IdempotentRequest } from '../../common/idempotency.js';
import { runTransaction } from '../../db/database.js';
import type { DatabaseDependencies } from '../../dependencies.js';
import { requestChargeRefund } from '../payments/refunds.js';
import type { Purchase } from './schemas.js';
import { serializePurchase } from './serializePurchase.js';
import { changePurchaseStatus } from './settlePurchase.js';
import { purchases } from './tables.js';

/** Refunds the whole amount once. A job sends the refund to the processor. */
export function refundPurchase(
  { database, clock }: DatabaseDependencies,
  purchaseId: string,
  idempotency: IdempotentRequest | null,
): Promise<Purchase> {
  return runTransaction(database, async (transaction) => {
    await claimIdempotencyKey(transaction, idempotency, purchaseId);

    const now = clock.now();
    const filter = and(eq(purchases.id, purchaseId), eq(purchases.status, 'captured'));
    const [changedRow] = await changePurchaseStatus(transaction, filter, { status: 'refunded', refundedAt: now });
    if (changedRow?.chargeId) await requestChargeRefund(transaction, changedRow.chargeId, 'purchase_refund', now);

    const [purchase] = await transaction.select().from(purchases).where(eq(purchases.id, purchaseId));
    if (!purchase) throw new ApiError('not_found', { purchaseId });
    if (purchase.status !== 'refunded') throw new ApiError('purchase_not_refundable', { status: purchase.status });
    return serializePurchase(purchase);
  });
}
