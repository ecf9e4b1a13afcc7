import type { Transaction } from '../../db/database.js';
import type { Charge, ChargeFailureReason } from './tables.js';

/**
 * What a charge pays for. Settlement can run any number of times, also concurrently, so both functions change their
 * row with a conditional UPDATE and do nothing when it no longer waits for the payment.
 */
export interface ChargeOwner {
  /** Returns whether this call marked the row as paid. A payment that no call accepts is refunded. */
  acceptPayment(transaction: Transaction, charge: Charge, now: Date): Promise<boolean>;
  rejectPayment(transaction: Transaction, charge: Charge, reason: ChargeFailureReason, now: Date): Promise<void>;
}
