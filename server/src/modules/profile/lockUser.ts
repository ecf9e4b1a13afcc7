import { eq } from 'drizzle-orm';
import { ApiError } from '../../common/ApiError.js';
import type { Transaction } from '../../db/database.js';
import { users } from '../auth/tables.js';

/** Throws `unauthorized` when the account was deleted after the request was authenticated. */
export async function lockUser(transaction: Transaction, userId: string): Promise<typeof users.$inferSelect> {
  const [user] = await transaction.select().from(users).where(eq(users.id, userId)).for('no key update');
  if (!user) throw new ApiError('unauthorized');
  return user;
}
