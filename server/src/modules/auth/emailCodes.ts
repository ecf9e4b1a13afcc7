import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { ApiError } from '../../common/ApiError.js';
import { hashWithKey } from '../../common/secrets.js';
import type { Database, Transaction } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { CODE_FAILURES_PER_EMAIL } from './rateLimits.js';
import { emailCodes } from './tables.js';

export const CODE_LIFETIME_MINUTES = 10;

const MAX_ATTEMPT_COUNT = 5;

export interface HashedEmailCode {
  emailHash: string;
  codeHash: string;
}

export function hashEmailCode(hashSecret: string, email: string, code: string): HashedEmailCode {
  return { emailHash: hashWithKey(hashSecret, email), codeHash: hashWithKey(hashSecret, `${email} ${code}`) };
}

/**
 * Checks `code` without using it up; pass the result to `consumeEmailCode`. Call this before the write's transaction,
 * whose rollback would undo the failure count. One statement compares and counts, so parallel guesses gain nothing.
 */
export async function verifyEmailCode(
  { database, clock, configuration, rateLimiter }: Dependencies,
  email: string,
  code: string,
): Promise<HashedEmailCode> {
  await rateLimiter.consume(CODE_FAILURES_PER_EMAIL, email);

  const hashedCode = hashEmailCode(configuration.HASH_SECRET, email, code);
  const isMismatch = sql<boolean>`(${emailCodes.codeHash} <> ${hashedCode.codeHash})`;
  const [attempt] = await database
    .update(emailCodes)
    .set({ failedAttemptCount: sql`${emailCodes.failedAttemptCount} + ${isMismatch}::integer` })
    .where(
      and(
        eq(emailCodes.emailHash, hashedCode.emailHash),
        lt(emailCodes.failedAttemptCount, MAX_ATTEMPT_COUNT),
        gt(emailCodes.sentAt, subMinutes(clock.now(), CODE_LIFETIME_MINUTES)),
      ),
    )
    .returning({ isMismatch });

  if (!attempt) throw new ApiError('email_code_expired');
  if (attempt.isMismatch) throw new ApiError('email_code_incorrect');

  await rateLimiter.restore(CODE_FAILURES_PER_EMAIL, email);
  return hashedCode;
}

/** Returns whether the code still existed. */
export async function deleteEmailCode(database: Database, { emailHash, codeHash }: HashedEmailCode): Promise<boolean> {
  const { rowCount } = await database
    .delete(emailCodes)
    .where(and(eq(emailCodes.emailHash, emailHash), eq(emailCodes.codeHash, codeHash)));
  return rowCount === 1;
}

/** Call this first in the write's transaction. A refusal later in the transaction leaves the code usable. */
export async function consumeEmailCode(transaction: Transaction, verifiedCode: HashedEmailCode): Promise<void> {
  if (!(await deleteEmailCode(transaction, verifiedCode))) throw new ApiError('email_code_expired');
}
