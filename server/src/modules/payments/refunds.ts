import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, lte, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Transaction } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import {
  ProcessorError,
  type PaymentProcessor,
  type ProcessorPayment,
} from '../../integrations/payments/PaymentProcessor.js';
import { defineQueuedJob } from '../../jobs/defineJob.js';
import { catchProcessorError } from './catchProcessorError.js';
import { findCharge } from './charges.js';
import { refunds, type Charge, type Refund } from './tables.js';

/** Longer than the processor needs for a refund, so that the lookup before a retry sees the previous attempt. */
const RETRY_DELAY_MINUTES = 5;

/** Refunds have no idempotency key, so a retry is sent only after a lookup shows that none happened. */
async function sendRefund(processor: PaymentProcessor, refund: Refund): Promise<ProcessorPayment | undefined> {
  if (refund.attemptCount > 1) {
    const payments = await processor.listPayments(refund.chargeId);
    const payment = payments.find(({ id }) => id === refund.paymentId);
    if (payment?.refundStatus !== 'none') return payment;
  }
  return processor.refundPayment(refund.paymentId);
}

/** Does nothing unless the refund is due. The conditional UPDATE gives each attempt to exactly one instance. */
export async function attemptRefund(dependencies: Dependencies, refundId: string): Promise<void> {
  const { clock, database, logger, paymentProcessor } = dependencies;
  const now = clock.now();
  const [refund] = await database
    .update(refunds)
    .set({ attemptCount: sql`${refunds.attemptCount} + 1`, nextAttemptAt: addMinutes(now, RETRY_DELAY_MINUTES) })
    .where(and(eq(refunds.id, refundId), eq(refunds.status, 'pending'), lte(refunds.nextAttemptAt, now)))
    .returning();
  if (!refund) return;

  const payment = await catchProcessorError(logger, sendRefund(paymentProcessor, refund));
  if (!(payment instanceof ProcessorError) && payment?.refundStatus === 'succeeded') {
    await database.update(refunds).set({ status: 'succeeded' }).where(eq(refunds.id, refundId));
  }
}

/** Makes the first attempt without delay. Reconciliation makes the later ones. */
export const refundJob = defineQueuedJob({
  name: 'send_refund',
  payloadSchema: z.object({ refundId: z.string() }),
  run: (dependencies, { refundId }) => attemptRefund(dependencies, refundId),
});

/** Returns false when the payment already has a refund. */
export async function insertRefund(
  transaction: Transaction,
  { charge, paymentId, reason, now }: { charge: Charge; paymentId: string; reason: Refund['reason']; now: Date },
): Promise<boolean> {
  const [refund] = await transaction
    .insert(refunds)
    .values({
      chargeId: charge.id,
      paymentId,
      amountKurus: charge.amountKurus,
      reason,
      status: 'pending',
      createdAt: now,
      nextAttemptAt: now,
    })
    .onConflictDoNothing()
    .returning({ id: refunds.id });
  if (refund) await refundJob.enqueue(transaction, { refundId: refund.id });
  return refund !== undefined;
}

/** Refunds the accepted payment of a charge. The caller holds the lock of the order or purchase. */
export async function requestChargeRefund(
  transaction: Transaction,
  chargeId: string,
  reason: Refund['reason'],
  now: Date,
): Promise<void> {
  const charge = await findCharge(transaction, chargeId);
  if (!charge?.acceptedPaymentId) throw new Error(`Charge chargeId=${chargeId} has no accepted payment`);
  await insertRefund(transaction, { charge, paymentId: charge.acceptedPaymentId, reason, now });
}
