import { and, eq, sql } from 'drizzle-orm';
import { getFirstRow, runTransaction, type Transaction } from '../../db/database.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import type { DatabaseDependencies } from '../../dependencies.js';
import type { ProcessorPayment } from '../../integrations/payments/PaymentProcessor.js';
import { emailJob } from '../notifications/emailJob.js';
import { notifyUser } from '../notifications/notifyUsers.js';
import { canPaymentsChange, getChargeOutcome, type Observation } from './chargeOutcome.js';
import { findChargeOwner } from './chargeOwners.js';
import { createUnexpectedPaymentNotice } from './messages.js';
import { saveCard } from './paymentMethods.js';
import { insertRefund } from './refunds.js';
import { charges, type Charge } from './tables.js';

const recordSuccess = definePreparedQuery('record_charge_success', (database) =>
  database
    .update(charges)
    .set({
      status: 'succeeded',
      acceptedPaymentId: sql`coalesce(${charges.acceptedPaymentId}, ${sql.placeholder('acceptedPaymentId')})`,
      cardBrand: sql`coalesce(${charges.cardBrand}, ${sql.placeholder('cardBrand')})`,
      cardLast4: sql`coalesce(${charges.cardLast4}, ${sql.placeholder('cardLast4')})`,
      nextLookupAt: sql`CASE WHEN ${sql.placeholder('canChange')}
        THEN coalesce(${charges.nextLookupAt}, ${sql.placeholder('now')}) END`,
    })
    .where(eq(charges.id, sql.placeholder('chargeId')))
    .returning({ acceptedPaymentId: charges.acceptedPaymentId }),
);

async function refundUnacceptedPayment(
  transaction: Transaction,
  charge: Charge,
  payment: ProcessorPayment,
  now: Date,
): Promise<void> {
  const reason = charge.purpose === 'card_verification' ? 'card_verification' : 'unexpected_payment';
  const isNew = await insertRefund(transaction, { charge, paymentId: payment.id, reason, now });
  if (!isNew) return;

  await saveCard(transaction, charge.userId, payment.card, now);
  if (reason === 'unexpected_payment' && charge.userId) {
    const { message, email } = createUnexpectedPaymentNotice(payment);
    await notifyUser(transaction, charge.userId, message, now);
    await emailJob.enqueue(transaction, { userId: charge.userId, content: email });
  }
}

async function applySuccess(
  transaction: Transaction,
  charge: Charge,
  { payment, payments }: { payment: ProcessorPayment; payments: ProcessorPayment[] },
  now: Date,
): Promise<void> {
  const isAccepted = await findChargeOwner(charge.purpose)?.acceptPayment(transaction, charge, now);
  const { acceptedPaymentId } = getFirstRow(
    await recordSuccess(transaction, {
      chargeId: charge.id,
      acceptedPaymentId: isAccepted ? payment.id : null,
      cardBrand: payment.card?.brand ?? null,
      cardLast4: payment.card?.last4 ?? null,
      canChange: canPaymentsChange(charge, payments, now),
      now,
    }),
  );
  if (isAccepted && charge.method === 'hosted_form') await saveCard(transaction, charge.userId, payment.card, now);

  for (const otherPayment of payments) {
    if (otherPayment.status === 'succeeded' && otherPayment.id !== acceptedPaymentId) {
      await refundUnacceptedPayment(transaction, charge, otherPayment, now);
    }
  }
}

/**
 * Applies what the processor reported. The charge response, the callback, the webhook, polling and reconciliation all
 * end here, in any order and any number of times.
 */
export async function settleCharge(
  { database, clock }: DatabaseDependencies,
  charge: Charge,
  observation: Observation,
): Promise<void> {
  const now = clock.now();
  const { payments } = observation;
  const outcome = getChargeOutcome(charge, observation, now);
  const isThisCharge = eq(charges.id, charge.id);

  if (outcome.status === 'needs_review') {
    await database.update(charges).set({ status: 'needs_review', nextLookupAt: null }).where(isThisCharge);
  } else if (outcome.status === 'succeeded') {
    await runTransaction(database, (transaction) =>
      applySuccess(transaction, charge, { payment: outcome.payment, payments }, now),
    );
  } else if (outcome.status === 'failed') {
    await runTransaction(database, async (transaction) => {
      await findChargeOwner(charge.purpose)?.rejectPayment(transaction, charge, outcome.reason, now);
      await transaction
        .update(charges)
        .set({ status: 'failed', nextLookupAt: canPaymentsChange(charge, payments, now) ? undefined : null })
        // A concurrent lookup may have seen a later success.
        .where(and(isThisCharge, sql`${charges.status} <> 'succeeded'`));
    });
  }
}
