import { and, eq, isNull } from 'drizzle-orm';
import { ApiError } from '../../common/ApiError.js';
import { generateSecret, hashSecret } from '../../common/secrets.js';
import { getFirstRow } from '../../db/database.js';
import type { DatabaseDependencies } from '../../dependencies.js';
import { apiKeys, type ApiKeyScope } from './tables.js';

export async function createApiKey(
  { database, clock }: DatabaseDependencies,
  { name, scopes }: { name: string; scopes: ApiKeyScope[] },
): Promise<{ id: string; apiKey: string }> {
  const apiKey = `mk_${generateSecret()}`;
  const { id } = getFirstRow(
    await database
      .insert(apiKeys)
      .values({ name, scopes, keyHash: hashSecret(apiKey), createdAt: clock.now() })
      .returning({ id: apiKeys.id }),
  );
  return { id, apiKey };
}

export async function listApiKeys({
  database,
}: DatabaseDependencies): Promise<{ id: string; name: string; scopes: ApiKeyScope[] }[]> {
  return database
    .select({ id: apiKeys.id, name: apiKeys.name, scopes: apiKeys.scopes })
    .from(apiKeys)
    .where(isNull(apiKeys.revokedAt))
    .orderBy(apiKeys.createdAt);
}

export async function revokeApiKey({ database, clock }: DatabaseDependencies, apiKeyId: string): Promise<void> {
  const { rowCount } = await database
    .update(apiKeys)
    .set({ revokedAt: clock.now() })
    .where(and(eq(apiKeys.id, apiKeyId), isNull(apiKeys.revokedAt)));
  if (rowCount === 0) throw new ApiError('not_found', { apiKeyId });
}
