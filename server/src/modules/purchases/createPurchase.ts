import { randomUUID } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import { ApiError } from '../../common/ApiError.js';
import { claimIdempotencyKey, type IdempotentRequest } from '../../common/idempotency.js';
import { getFirstRow, runTransaction } from '../../db/database.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import type { Dependencies } from '../../dependencies.js';
import { closeUnsentCharge } from '../payments/charges.js';
import { chargeSavedCard } from '../payments/chargeSavedCard.js';
import { authorizePurchase, type Authorization } from './authorizePurchase.js';
import { notifyCardHolder } from './notifyCardHolder.js';
import type { Purchase, PurchaseRequest } from './schemas.js';
import { serializePurchase } from './serializePurchase.js';
import { createTimedOutFilter, declineUnresolvedPurchases, purchaseChargeOwner } from './settlePurchase.js';
import { purchases, type PurchaseRow } from './tables.js';

const selectPurchase = definePreparedQuery('select_purchase', (database) =>
  database
    .select()
    .from(purchases)
    .where(eq(purchases.id, sql.placeholder('purchaseId'))),
);

/** Charges the card at most once, and returns the purchase as `captured` or `declined`. */
async function completePurchase(
  dependencies: Dependencies,
  purchaseId: string,
  { cardHolderUserId, payment }: Authorization,
): Promise<PurchaseRow> {
  const { database, clock } = dependencies;
  if (payment && (await chargeSavedCard(dependencies, payment.charge, payment.card)) === 'not_sent') {
    await runTransaction(database, async (transaction) => {
      await purchaseChargeOwner.rejectPayment(transaction, payment.charge, 'processor_unavailable', clock.now());
      await closeUnsentCharge(transaction, payment.charge.id);
    });
  }

  let purchase = getFirstRow(await selectPurchase(database, { purchaseId }));
  if (purchase.status === 'authorized') {
    await runTransaction(database, (transaction) =>
      declineUnresolvedPurchases(transaction, eq(purchases.id, purchaseId)),
    );
    purchase = getFirstRow(await selectPurchase(database, { purchaseId }));
  }

  if (purchase.declineReason === 'no_payment_method' || purchase.declineReason === 'card_authentication_required') {
    await notifyCardHolder(database, cardHolderUserId, purchase.declineReason, clock.now());
  }
  return purchase;
}

/** The purchase is still `authorized` only while the first request is within its time limit. */
async function replayPurchase({ database, clock }: Dependencies, purchaseId: string): Promise<PurchaseRow> {
  const filter = and(eq(purchases.id, purchaseId), createTimedOutFilter(clock.now()));
  await runTransaction(database, (transaction) => declineUnresolvedPurchases(transaction, filter));
  return getFirstRow(await selectPurchase(database, { purchaseId }));
}

export async function createPurchase(
  dependencies: Dependencies,
  request: PurchaseRequest,
  idempotency: IdempotentRequest | null,
): Promise<Purchase> {
  const purchaseId = randomUUID();
  const result = await runTransaction(dependencies.database, async (transaction) => {
    const replayedId = await claimIdempotencyKey(transaction, idempotency, purchaseId);
    return replayedId ? { replayedId } : authorizePurchase(transaction, purchaseId, request, dependencies.clock.now());
  });
  const purchase =
    'replayedId' in result
      ? await replayPurchase(dependencies, result.replayedId)
      : await completePurchase(dependencies, purchaseId, result);

  // Thrown after the commit, because the declined purchase stays in the member's history.
  if (purchase.declineReason === 'daily_limit_reached') {
    throw new ApiError('daily_limit_reached', { purchaseId: purchase.id });
  }
  return serializePurchase(purchase);
}
