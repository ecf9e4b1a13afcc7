import { ApiError } from '../../common/ApiError.js';
import { runTransaction } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import type { UserCaller } from '../auth/authenticateUser.js';
import { ensureFamily } from '../family/ensureFamily.js';
import { closeUnsentCharge, findCharge, insertCharge } from './charges.js';
import { HOSTED_FORM_LIMIT, openHostedForm } from './hostedForm.js';
import { pollCharge } from './lookUpCharge.js';
import { canSaveCard, MAX_SAVED_CARD_COUNT } from './paymentMethods.js';
import type { CardVerification } from './schemas.js';

const VERIFICATION_AMOUNT_KURUS = 100;

const STATUS_BY_CHARGE_STATUS = {
  pending: 'pending',
  succeeded: 'saved',
  failed: 'failed',
  needs_review: 'failed',
} as const;

/** Opens a hosted form that saves the card with a ₺1 charge. Settlement refunds that charge. */
export async function createCardVerification(
  dependencies: Dependencies,
  caller: UserCaller,
): Promise<CardVerification> {
  const { clock, database, rateLimiter } = dependencies;
  const { userId } = caller;
  if (!(await canSaveCard(database, userId))) {
    throw new ApiError('payment_method_limit_reached', { maxCount: MAX_SAVED_CARD_COUNT });
  }
  await rateLimiter.consume(HOSTED_FORM_LIMIT, userId);

  const now = clock.now();
  const charge = await runTransaction(database, async (transaction) => {
    await ensureFamily(transaction, caller, now);
    const amountKurus = VERIFICATION_AMOUNT_KURUS;
    return insertCharge(transaction, { purpose: 'card_verification', userId, amountKurus, card: null, now });
  });

  const paymentUrl = await openHostedForm(dependencies, charge, userId);
  if (!paymentUrl) {
    await closeUnsentCharge(database, charge.id);
    throw new ApiError('processor_unavailable');
  }
  return { id: charge.id, status: 'pending', paymentUrl };
}

export async function getCardVerification(
  dependencies: Dependencies,
  userId: string,
  chargeId: string,
): Promise<CardVerification> {
  const charge = await findCharge(dependencies.database, chargeId);
  if (charge?.purpose !== 'card_verification' || charge.userId !== userId || !charge.paymentUrl) {
    throw new ApiError('not_found');
  }

  if (charge.status === 'pending') await pollCharge(dependencies, chargeId);
  const { status } = (await findCharge(dependencies.database, chargeId)) ?? charge;
  return { id: chargeId, status: STATUS_BY_CHARGE_STATUS[status], paymentUrl: charge.paymentUrl };
}
