import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { accessTokens } from './tables.js';

export async function logOut(database: Database, accessTokenId: string): Promise<void> {
  await database.delete(accessTokens).where(eq(accessTokens.id, accessTokenId));
}
