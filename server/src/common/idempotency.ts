import { and, eq, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../db/database.js';
import { definePreparedQuery } from '../db/preparedQuery.js';
import { ApiError } from './ApiError.js';
import { idempotencyKeys } from './tables.js';

export interface IdempotentRequest {
  callerId: string;
  keyHash: string;
  requestHash: string;
  createdAt: Date;
}

const insertKey = definePreparedQuery('insert_idempotency_key', (database) =>
  database
    .insert(idempotencyKeys)
    .values({
      callerId: sql.placeholder('callerId'),
      keyHash: sql.placeholder('keyHash'),
      requestHash: sql.placeholder('requestHash'),
      resourceId: sql.placeholder('resourceId'),
      createdAt: sql.placeholder('createdAt'),
    })
    .onConflictDoNothing(),
);

/** Returns the id of the resource that an earlier request with this key wrote, or null. */
export async function findReplayedResourceId(
  database: Database,
  request: IdempotentRequest | null,
): Promise<string | null> {
  if (!request) return null;

  const [storedKey] = await database
    .select()
    .from(idempotencyKeys)
    .where(and(eq(idempotencyKeys.callerId, request.callerId), eq(idempotencyKeys.keyHash, request.keyHash)));

  if (storedKey && storedKey.requestHash !== request.requestHash) {
    throw new ApiError('idempotency_key_reused');
  }
  return storedKey?.resourceId ?? null;
}

/**
 * Call this first in the write's transaction. It binds the key to `resourceId` and returns null, or returns the
 * resource id of an earlier request with the same key. A concurrent duplicate waits here for the first to commit.
 */
export async function claimIdempotencyKey(
  transaction: Transaction,
  request: IdempotentRequest | null,
  resourceId: string,
): Promise<string | null> {
  if (!request) return null;

  const { rowCount } = await insertKey(transaction, { ...request, resourceId });
  return rowCount === 1 ? null : findReplayedResourceId(transaction, request);
}
