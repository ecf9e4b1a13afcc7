import { and, desc, eq, ne, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { ApiError } from '../../common/ApiError.js';
import { runTransaction, type Database, type Transaction } from '../../db/database.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import type { DatabaseDependencies } from '../../dependencies.js';
import type { ProcessorCard } from '../../integrations/payments/PaymentProcessor.js';
import { defineQueuedJob } from '../../jobs/defineJob.js';
import { users } from '../auth/tables.js';
import { members } from '../family/tables.js';
import { publishUpdate } from '../live-updates/liveUpdate.js';
import type { PaymentMethod } from './schemas.js';
import { paymentMethods, type SavedCard } from './tables.js';

export const MAX_SAVED_CARD_COUNT = 5;

const selectCards = definePreparedQuery('select_payment_methods', (database) =>
  database
    .select()
    .from(paymentMethods)
    .where(eq(paymentMethods.userId, sql.placeholder('userId')))
    .orderBy(desc(paymentMethods.priority), paymentMethods.id),
);

export const cardRemovalJob = defineQueuedJob({
  name: 'remove_card',
  payloadSchema: z.object({ token: z.string() }),
  run: ({ paymentProcessor }, { token }) => paymentProcessor.removeCard(token),
});

function getHighestPriority(userId: string): SQL {
  return sql`(SELECT coalesce(max(priority), 0) + 1 FROM ${paymentMethods} WHERE user_id = ${userId})`;
}

/** The family's adults pay with the account owner's default card, so their Pay screen changes too. */
async function publishCardUpdate(database: Database, userId: string): Promise<void> {
  await publishUpdate(database, { type: 'user', userId }, ['paymentMethods']);
  const [member] = await database
    .select({ familyId: members.familyId })
    .from(members)
    .where(eq(members.userId, userId));
  if (member) await publishUpdate(database, { type: 'family', familyId: member.familyId }, ['purchases']);
}

/** Deletes the matching cards here and at the processor, and returns their number. */
async function deleteCards(transaction: Transaction, userId: string, filter?: SQL): Promise<number> {
  const cards = await transaction
    .delete(paymentMethods)
    .where(and(eq(paymentMethods.userId, userId), filter))
    .returning({ token: paymentMethods.token });
  for (const card of cards) await cardRemovalJob.enqueue(transaction, card);
  return cards.length;
}

export async function listPaymentMethods(database: Database, userId: string): Promise<PaymentMethod[]> {
  const cards = await selectCards(database, { userId });
  return cards.map(({ id, brand, last4, createdAt }, index) => ({
    id,
    brand,
    last4,
    isDefault: index === 0,
    createdAt: createdAt.toISOString(),
  }));
}

export async function findDefaultCard(database: Database, userId: string): Promise<SavedCard | undefined> {
  const [card] = await selectCards(database, { userId });
  return card;
}

export async function canSaveCard(database: Database, userId: string): Promise<boolean> {
  const cards = await selectCards(database, { userId });
  return cards.length < MAX_SAVED_CARD_COUNT;
}

/** Stores a card that the customer saved on the hosted form as their default. It replaces an earlier copy. */
export async function saveCard(
  transaction: Transaction,
  userId: string | null,
  card: ProcessorCard | null,
  now: Date,
): Promise<void> {
  if (!card?.token) return;
  const { token, brand, last4 } = card;

  if (!userId) return cardRemovalJob.enqueue(transaction, { token });

  const isSameCard = and(eq(paymentMethods.brand, brand), eq(paymentMethods.last4, last4));
  await deleteCards(transaction, userId, and(isSameCard, ne(paymentMethods.token, token)));

  const cards = await selectCards(transaction, { userId });
  if (cards.some((storedCard) => storedCard.token === token)) return;
  if (cards.length >= MAX_SAVED_CARD_COUNT) return cardRemovalJob.enqueue(transaction, { token });

  await transaction
    .insert(paymentMethods)
    .values({ userId, token, brand, last4, createdAt: now, priority: getHighestPriority(userId) })
    .onConflictDoNothing();
  await publishCardUpdate(transaction, userId);
}

export async function setDefaultPaymentMethod(
  { database }: DatabaseDependencies,
  userId: string,
  paymentMethodId: string,
): Promise<void> {
  const { rowCount } = await database
    .update(paymentMethods)
    .set({ priority: getHighestPriority(userId) })
    .where(and(eq(paymentMethods.id, paymentMethodId), eq(paymentMethods.userId, userId)));
  if (rowCount === 0) throw new ApiError('not_found', { paymentMethodId });
  await publishCardUpdate(database, userId);
}

export function deletePaymentMethod(
  { database }: DatabaseDependencies,
  userId: string,
  paymentMethodId: string,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const deletedCount = await deleteCards(transaction, userId, eq(paymentMethods.id, paymentMethodId));
    if (deletedCount === 0) throw new ApiError('not_found', { paymentMethodId });
    await publishCardUpdate(transaction, userId);
  });
}

/** Call it before deleting the user: the cascade alone would leave the cards at the processor. */
export async function deleteUserCards(transaction: Transaction, userId: string): Promise<void> {
  // FOR UPDATE waits for a card that is being saved, and blocks the foreign key check of a later one.
  await transaction.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('update');
  await deleteCards(transaction, userId);
}
