import { addMinutes } from 'date-fns/addMinutes';
import { CURRENCY, type ProcessorPayment } from '../../integrations/payments/PaymentProcessor.js';
import type { Charge, ChargeFailureReason } from './tables.js';

/** A payment that started just before its charge expired can take minutes to appear in a lookup. */
const LATE_PAYMENT_MINUTES = 10;

export type ChargeOutcome =
  | { status: 'succeeded'; payment: ProcessorPayment }
  | { status: 'failed'; reason: ChargeFailureReason }
  | { status: 'pending' | 'needs_review' };

export interface Observation {
  payments: ProcessorPayment[];
  /** The customer's browser has left the hosted form. Until then they can try again after a decline. */
  hasBrowserReturned?: boolean;
}

export function hasPendingPayment(payments: ProcessorPayment[]): boolean {
  return payments.some((payment) => payment.status === 'pending');
}

function matchesCharge(payment: ProcessorPayment, charge: Charge): boolean {
  return payment.reference === charge.id && payment.amountKurus === charge.amountKurus && payment.currency === CURRENCY;
}

export function getChargeOutcome(charge: Charge, observation: Observation, now: Date): ChargeOutcome {
  const { payments, hasBrowserReturned = false } = observation;
  if (!payments.every((payment) => matchesCharge(payment, charge))) return { status: 'needs_review' };

  const payment = payments.find(({ status }) => status === 'succeeded');
  if (payment) return { status: 'succeeded', payment };
  if (hasPendingPayment(payments)) return { status: 'pending' };

  const isSavedCard = charge.method === 'saved_card';
  const lastDecline = payments.at(-1);
  if (lastDecline && (isSavedCard || hasBrowserReturned)) {
    return { status: 'failed', reason: lastDecline.declineReason ?? 'card_declined' };
  }
  if (now < charge.expiresAt) return { status: 'pending' };
  return { status: 'failed', reason: isSavedCard ? 'processor_unavailable' : 'payment_expired' };
}

/** A saved-card charge has at most one payment. A hosted form can take another for as long as it is open. */
export function canPaymentsChange(charge: Charge, payments: ProcessorPayment[], now: Date): boolean {
  if (hasPendingPayment(payments)) return true;
  if (charge.method === 'saved_card' && payments.length > 0) return false;
  return now < addMinutes(charge.expiresAt, LATE_PAYMENT_MINUTES);
}
