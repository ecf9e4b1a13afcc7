import { eq } from 'drizzle-orm';
import { ApiError } from '../../common/ApiError.js';
import { runTransaction, type Transaction } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { getUser } from '../profile/getUser.js';
import { consumeEmailCode, verifyEmailCode } from './emailCodes.js';
import { issueAccessToken } from './issueAccessToken.js';
import { verifyPassword, type PasswordAttempt } from './passwords.js';
import type { AuthResult } from './schemas.js';
import { users } from './tables.js';

export async function createAuthResult(transaction: Transaction, userId: string, now: Date): Promise<AuthResult> {
  return { token: await issueAccessToken(transaction, userId, now), user: await getUser(transaction, userId) };
}

/** The lock orders a login before or after a concurrent password change or deletion, which revokes tokens. */
export async function lockUserByEmail(
  transaction: Transaction,
  email: string,
): Promise<{ id: string; passwordHash: string } | undefined> {
  const [user] = await transaction
    .select({ id: users.id, passwordHash: users.passwordHash })
    .from(users)
    .where(eq(users.email, email))
    .for('no key update');
  return user;
}

export async function logInWithPassword(dependencies: Dependencies, attempt: PasswordAttempt): Promise<AuthResult> {
  const verifiedHash = await verifyPassword(dependencies, attempt);
  if (!verifiedHash) throw new ApiError('invalid_credentials');

  return runTransaction(dependencies.database, async (transaction) => {
    const user = await lockUserByEmail(transaction, attempt.email);
    if (user?.passwordHash !== verifiedHash) throw new ApiError('invalid_credentials');
    return createAuthResult(transaction, user.id, dependencies.clock.now());
  });
}

export async function logInWithCode(dependencies: Dependencies, email: string, code: string): Promise<AuthResult> {
  const verifiedCode = await verifyEmailCode(dependencies, email, code);

  return runTransaction(dependencies.database, async (transaction) => {
    await consumeEmailCode(transaction, verifiedCode);
    const user = await lockUserByEmail(transaction, email);
    if (!user) throw new ApiError('signup_required');
    return createAuthResult(transaction, user.id, dependencies.clock.now());
  });
}
