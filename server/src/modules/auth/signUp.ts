import { ApiError } from '../../common/ApiError.js';
import { runTransaction } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { consumeEmailCode, verifyEmailCode } from './emailCodes.js';
import { createAuthResult } from './logIn.js';
import { hashPassword, rejectCommonPassword } from './passwords.js';
import { recordConsents } from './recordConsents.js';
import type { AuthResult, SignUpRequest } from './schemas.js';
import { users } from './tables.js';

export async function signUp(dependencies: Dependencies, request: SignUpRequest): Promise<AuthResult> {
  const { code, password, termsAccepted, ...profile } = request;
  rejectCommonPassword(password);
  const verifiedCode = await verifyEmailCode(dependencies, profile.email, code);
  const passwordHash = await hashPassword(password);
  const now = dependencies.clock.now();

  return runTransaction(dependencies.database, async (transaction) => {
    await consumeEmailCode(transaction, verifiedCode);
    const [user] = await transaction
      .insert(users)
      .values({ ...profile, passwordHash, createdAt: now })
      .onConflictDoNothing({ target: users.email })
      .returning({ id: users.id });
    if (!user) throw new ApiError('account_exists');

    await recordConsents(transaction, user.id, { consents: { ...profile, termsAccepted } }, now);
    return createAuthResult(transaction, user.id, now);
  });
}
