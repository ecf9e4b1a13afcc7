import { secondsInHour } from 'date-fns/constants';
import { eq } from 'drizzle-orm';
import { ApiError } from '../../common/ApiError.js';
import { findReplayedResourceId, type IdempotentRequest } from '../../common/idempotency.js';
import { isConstraintViolation } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { chargeSavedCard } from '../payments/chargeSavedCard.js';
import { HOSTED_FORM_LIMIT, openHostedForm } from '../payments/hostedForm.js';
import type { Charge } from '../payments/tables.js';
import { assertCanAbandonOrder } from './abandonmentLimit.js';
import { abandonPayment } from './cancelOrder.js';
import { failDraftOrders } from './failOrder.js';
import { getOrder } from './getOrder.js';
import { getSaleRefusal } from './orderRules.js';
import { findPaymentContext, type PaymentContext } from './paymentContext.js';
import { readOrder, type OrderViewer } from './readOrders.js';
import type { Order } from './schemas.js';
import { revertPayment, startPayment } from './startPayment.js';
import { ONE_PENDING_ORDER_CONSTRAINT, orders } from './tables.js';

const MAX_DECLINES_PER_HOUR = 10;

/** These refusals also fail the order. After any other, the draft can be paid again. */
const FINAL_REFUSALS = ['session_full', 'session_cancelled', 'sale_closed', 'order_expired'] as const;

interface PaymentRequest {
  orderId: string;
  paymentMethodId: string | null;
}

function assertPayable(context: PaymentContext, { paymentMethodId }: PaymentRequest, now: Date): void {
  const refusal = getSaleRefusal(context.session, now) ?? (context.order.expiresAt <= now ? 'order_expired' : null);
  if (refusal) throw new ApiError(refusal);
  if (paymentMethodId && !context.card) throw new ApiError('payment_method_not_found', { paymentMethodId });
  if (context.lastHourDeclineCount >= MAX_DECLINES_PER_HOUR) {
    throw new ApiError('rate_limited', { retryAfterSeconds: secondsInHour });
  }
}

/** An earlier order that turns out to be paid also stops this one, so that the family does not buy twice unawares. */
async function replacePendingOrder(
  dependencies: Dependencies,
  viewer: OrderViewer,
  { id: orderId, chargeId }: NonNullable<PaymentContext['pendingOrder']>,
): Promise<void> {
  if (chargeId) await abandonPayment(dependencies, chargeId);
  const { status } = await readOrder(dependencies.database, viewer, orderId);
  if (status === 'pending' || status === 'paid') throw new ApiError('order_pending', { orderId });
}

/** Returns false when the processor took no request. */
async function sendCharge(
  dependencies: Dependencies,
  userId: string,
  { card }: PaymentContext,
  charge: Charge,
): Promise<boolean> {
  if (card) return (await chargeSavedCard(dependencies, charge, card)) !== 'not_sent';
  return (await openHostedForm(dependencies, charge, userId)) !== null;
}

async function payDraft(
  dependencies: Dependencies,
  viewer: OrderViewer,
  context: PaymentContext,
  idempotency: IdempotentRequest | null,
): Promise<void> {
  const { userId, familyId } = viewer;
  if (context.pendingOrder) await replacePendingOrder(dependencies, viewer, context.pendingOrder);
  if (!context.card && familyId) {
    await assertCanAbandonOrder(dependencies.database, familyId, dependencies.clock.now());
    await dependencies.rateLimiter.consume(HOSTED_FORM_LIMIT, userId);
  }

  const charge = await startPayment(dependencies, userId, context, idempotency);
  if (charge && !(await sendCharge(dependencies, userId, context, charge))) {
    await revertPayment(dependencies, context, charge.id);
    throw new ApiError('processor_unavailable');
  }
}

export async function payOrder(
  dependencies: Dependencies,
  viewer: OrderViewer,
  request: PaymentRequest,
  idempotency: IdempotentRequest | null,
): Promise<Order> {
  const { clock, database } = dependencies;
  const { orderId } = request;
  const now = clock.now();
  const context = await findPaymentContext(database, viewer, request, now);
  if (!context) throw new ApiError('not_found', { orderId });

  if (context.order.status !== 'draft') {
    await findReplayedResourceId(database, idempotency);
    return getOrder(dependencies, viewer, orderId);
  }

  try {
    assertPayable(context, request, now);
    await payDraft(dependencies, viewer, context, idempotency);
  } catch (error) {
    if (isConstraintViolation(error, ONE_PENDING_ORDER_CONSTRAINT)) {
      const currentContext = await findPaymentContext(database, viewer, request, now);
      throw new ApiError('order_pending', { orderId: currentContext?.pendingOrder?.id });
    }
    const refusal = FINAL_REFUSALS.find((code) => error instanceof ApiError && error.code === code);
    if (!refusal) throw error;
    // No draft matches when a concurrent request has started this order's payment; that one decides.
    if (await failDraftOrders(database, eq(orders.id, orderId), refusal, now)) throw new ApiError(refusal, { orderId });
  }
  return readOrder(database, viewer, orderId);
}
