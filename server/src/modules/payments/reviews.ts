import { and, eq } from 'drizzle-orm';
import { ApiError } from '../../common/ApiError.js';
import { convertToLira } from '../../common/money.js';
import type { DatabaseDependencies } from '../../dependencies.js';
import { charges, refunds } from './tables.js';

interface PaymentReview {
  type: 'charge' | 'refund';
  id: string;
  /** The reference under which the processor lists the payment. */
  reference: string;
  description: string;
  amountTRY: number;
  createdAt: Date;
}

export async function listPaymentReviews({ database }: DatabaseDependencies): Promise<PaymentReview[]> {
  const chargeRows = await database.select().from(charges).where(eq(charges.status, 'needs_review'));
  const refundRows = await database.select().from(refunds).where(eq(refunds.status, 'needs_review'));
  return [
    ...chargeRows.map(({ id, purpose, amountKurus, createdAt }): PaymentReview => {
      return {
        type: 'charge',
        id,
        reference: id,
        description: purpose,
        amountTRY: convertToLira(amountKurus),
        createdAt,
      };
    }),
    ...refundRows.map(({ id, chargeId, reason, amountKurus, createdAt }): PaymentReview => {
      return {
        type: 'refund',
        id,
        reference: chargeId,
        description: reason,
        amountTRY: convertToLira(amountKurus),
        createdAt,
      };
    }),
  ];
}

/** Gives the charge or refund one more reconciliation. If that does not settle it, it needs review again. */
export async function retryPaymentReview({ database, clock }: DatabaseDependencies, id: string): Promise<void> {
  const chargeResult = await database
    .update(charges)
    .set({ status: 'pending', nextLookupAt: clock.now() })
    .where(and(eq(charges.id, id), eq(charges.status, 'needs_review')));
  const refundResult = await database
    .update(refunds)
    .set({ status: 'pending' })
    .where(and(eq(refunds.id, id), eq(refunds.status, 'needs_review')));
  if (!chargeResult.rowCount && !refundResult.rowCount) throw new ApiError('not_found', { id });
}
