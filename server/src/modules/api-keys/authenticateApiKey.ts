import { and, eq, isNull, sql } from 'drizzle-orm';
import { ApiError } from '../../common/ApiError.js';
import { hashSecret } from '../../common/secrets.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import type { DatabaseDependencies } from '../../dependencies.js';
import { apiKeys, type ApiKeyScope } from './tables.js';

export interface ApiKeyCaller {
  apiKeyId: string;
  scopes: ApiKeyScope[];
}

const selectCaller = definePreparedQuery('select_api_key_caller', (database) =>
  database
    .select({ apiKeyId: apiKeys.id, scopes: apiKeys.scopes })
    .from(apiKeys)
    .where(and(eq(apiKeys.keyHash, sql.placeholder('keyHash')), isNull(apiKeys.revokedAt))),
);

export async function authenticateApiKey({ database }: DatabaseDependencies, apiKey: string): Promise<ApiKeyCaller> {
  const [caller] = await selectCaller(database, { keyHash: hashSecret(apiKey) });
  if (!caller) throw new ApiError('unauthorized');
  return caller;
}
