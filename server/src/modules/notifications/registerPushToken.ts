import { eq, sql } from 'drizzle-orm';
import { runTransaction, type PooledDatabase } from '../../db/database.js';
import { accessTokens } from '../auth/tables.js';

/** Moves the device token to the sign-in that registers it, away from any earlier account on that device. */
export async function registerPushToken(
  database: PooledDatabase,
  accessTokenId: string,
  pushToken: string,
): Promise<void> {
  await runTransaction(database, async (transaction) => {
    // No row exists to lock for a token that two sign-ins register for the first time at once.
    await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtextextended(${pushToken}, 0))`);
    await transaction.update(accessTokens).set({ pushToken: null }).where(eq(accessTokens.pushToken, pushToken));
    await transaction.update(accessTokens).set({ pushToken }).where(eq(accessTokens.id, accessTokenId));
  });
}
