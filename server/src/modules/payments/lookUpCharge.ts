import { secondsInMinute } from 'date-fns/constants';
import { subSeconds } from 'date-fns/subSeconds';
import { and, eq, isNull, lte, or } from 'drizzle-orm';
import type { RateLimit } from '../../common/rateLimiter.js';
import type { Dependencies } from '../../dependencies.js';
import { ProcessorError, type ProcessorPayment } from '../../integrations/payments/PaymentProcessor.js';
import { catchProcessorError } from './catchProcessorError.js';
import { settleCharge } from './settleCharge.js';
import { charges, type Charge } from './tables.js';

/** The app polls faster than the processor's rate limit allows lookups. */
const POLL_INTERVAL_SECONDS = 3;

/** Per charge, for the lookups that a customer triggers and that cannot be skipped: the callback and cancellation. */
export const FORCED_LOOKUP_LIMIT: RateLimit = { name: 'payment_lookup', maxCount: 10, windowSeconds: secondsInMinute };

/** Asks the processor and settles the charge. Returns its payments, or null when the processor did not answer. */
export async function lookUpCharge(
  dependencies: Dependencies,
  charge: Charge,
  { hasBrowserReturned = false } = {},
): Promise<ProcessorPayment[] | null> {
  const { logger, paymentProcessor } = dependencies;
  const payments = await catchProcessorError(logger, paymentProcessor.listPayments(charge.id));
  if (payments instanceof ProcessorError) return null;

  await settleCharge(dependencies, charge, { payments, hasBrowserReturned });
  return payments;
}

/** Like `lookUpCharge`, but at most once per interval across all instances. */
export async function pollCharge(dependencies: Dependencies, chargeId: string): Promise<void> {
  const now = dependencies.clock.now();
  const isDue = or(isNull(charges.lastPolledAt), lte(charges.lastPolledAt, subSeconds(now, POLL_INTERVAL_SECONDS)));
  const [charge] = await dependencies.database
    .update(charges)
    .set({ lastPolledAt: now })
    .where(and(eq(charges.id, chargeId), isDue))
    .returning();
  if (charge) await lookUpCharge(dependencies, charge);
}
