import { eq, sql } from 'drizzle-orm';
import { ApiError } from '../../common/ApiError.js';
import { convertToKurus } from '../../common/money.js';
import { getVenueDate } from '../../common/venueTime.js';
import type { Transaction } from '../../db/database.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { users } from '../auth/tables.js';
import { members } from '../family/tables.js';
import { insertCharge } from '../payments/charges.js';
import { findDefaultCard } from '../payments/paymentMethods.js';
import type { Charge, SavedCard } from '../payments/tables.js';
import { findPayer, getSpentTodayKurus, type Payer } from './payer.js';
import { consumePaymentCode, getPaymentCodeMemberId } from './paymentCodes.js';
import type { PurchaseRequest } from './schemas.js';
import { publishPurchaseUpdate } from './settlePurchase.js';
import { purchases } from './tables.js';

export interface Authorization {
  cardHolderUserId: string;
  /** Null when the purchase is already declined. */
  payment: { charge: Charge; card: SavedCard } | null;
}

const lockCardHolder = definePreparedQuery('lock_card_holder', (database) =>
  database
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, sql.placeholder('cardHolderUserId')))
    .for('key share'),
);

const lockMember = definePreparedQuery('lock_payer_member', (database) =>
  database
    .select({ id: members.id })
    .from(members)
    .where(eq(members.id, sql.placeholder('memberId')))
    .for('no key update'),
);

/** The lock on the member makes their purchases check the daily limit one after another. */
async function lockPayer(transaction: Transaction, memberId: string): Promise<Payer> {
  const unlockedPayer = await findPayer(transaction, memberId);
  if (!unlockedPayer) throw new ApiError('payment_code_invalid');

  // The charge references the card holder, whose row precedes the member's in the lock order.
  await lockCardHolder(transaction, { cardHolderUserId: unlockedPayer.cardHolderUserId });
  await lockMember(transaction, { memberId });

  const payer = await findPayer(transaction, memberId);
  if (!payer) throw new ApiError('payment_code_invalid');
  return payer;
}

async function exceedsDailyLimit(
  transaction: Transaction,
  payer: Payer,
  amountKurus: number,
  now: Date,
): Promise<boolean> {
  if (payer.spendLimitDailyKurus === null) return false;
  return (await getSpentTodayKurus(transaction, payer.memberId, now)) + amountKurus > payer.spendLimitDailyKurus;
}

/** Uses up the payment code and stores the purchase: `authorized` with its charge, or `declined` without one. */
export async function authorizePurchase(
  transaction: Transaction,
  purchaseId: string,
  request: PurchaseRequest,
  now: Date,
): Promise<Authorization> {
  const payer = await lockPayer(transaction, await getPaymentCodeMemberId(transaction, request.qrPayload, now));
  await consumePaymentCode(transaction, request.qrPayload, now);

  const { memberId, familyId, cardHolderUserId } = payer;
  const amountKurus = convertToKurus(request.amountTRY);
  const values = {
    id: purchaseId,
    memberId,
    amountKurus,
    merchantPoint: request.merchantPoint,
    items: request.items.map(({ name, qty, unitPriceTRY }) => ({
      name,
      qty,
      unitPriceKurus: convertToKurus(unitPriceTRY),
    })),
    venueDate: getVenueDate(now),
    createdAt: now,
  };
  const isOverLimit = await exceedsDailyLimit(transaction, payer, amountKurus, now);
  const card = await findDefaultCard(transaction, cardHolderUserId);
  await publishPurchaseUpdate(transaction, familyId, memberId);

  if (isOverLimit || !card) {
    const declineReason = isOverLimit ? 'daily_limit_reached' : 'no_payment_method';
    await transaction.insert(purchases).values({ ...values, status: 'declined', declineReason });
    return { cardHolderUserId, payment: null };
  }

  const charge = await insertCharge(transaction, {
    purpose: 'purchase',
    userId: cardHolderUserId,
    amountKurus,
    card,
    now,
  });
  await transaction
    .insert(purchases)
    .values({ ...values, status: 'authorized', chargeId: charge.id, cardBrand: card.brand, cardLast4: card.last4 });
  return { cardHolderUserId, payment: { charge, card } };
}
