import { and, eq, ne } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { emailJob } from '../notifications/emailJob.js';
import { passwordChangedEmail } from './emails.js';
import { accessTokens, users } from './tables.js';

/** Revokes every token of the user except `keptAccessTokenId`, and tells the user by email. */
export async function replacePassword(
  transaction: Transaction,
  { userId, passwordHash, keptAccessTokenId }: { userId: string; passwordHash: string; keptAccessTokenId?: string },
): Promise<void> {
  await transaction.update(users).set({ passwordHash }).where(eq(users.id, userId));
  await transaction
    .delete(accessTokens)
    .where(
      and(eq(accessTokens.userId, userId), keptAccessTokenId ? ne(accessTokens.id, keptAccessTokenId) : undefined),
    );
  await emailJob.enqueue(transaction, { userId, content: passwordChangedEmail });
}
