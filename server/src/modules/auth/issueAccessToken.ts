import { generateSecret, hashSecret } from '../../common/secrets.js';
import type { Database } from '../../db/database.js';
import { accessTokens } from './tables.js';

export async function issueAccessToken(database: Database, userId: string, now: Date): Promise<string> {
  const token = generateSecret();
  await database.insert(accessTokens).values({ tokenHash: hashSecret(token), userId, createdAt: now, lastUsedAt: now });
  return token;
}
