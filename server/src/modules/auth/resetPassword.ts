import { ApiError } from '../../common/ApiError.js';
import { runTransaction } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { consumeEmailCode, verifyEmailCode } from './emailCodes.js';
import { createAuthResult, lockUserByEmail } from './logIn.js';
import { hashPassword, rejectCommonPassword } from './passwords.js';
import { replacePassword } from './replacePassword.js';
import type { AuthResult, PasswordResetRequest } from './schemas.js';

export async function resetPassword(
  dependencies: Dependencies,
  { email, code, password }: PasswordResetRequest,
): Promise<AuthResult> {
  rejectCommonPassword(password);
  const verifiedCode = await verifyEmailCode(dependencies, email, code);
  const passwordHash = await hashPassword(password);

  return runTransaction(dependencies.database, async (transaction) => {
    await consumeEmailCode(transaction, verifiedCode);
    const user = await lockUserByEmail(transaction, email);
    if (!user) throw new ApiError('signup_required');

    await replacePassword(transaction, { userId: user.id, passwordHash });
    return createAuthResult(transaction, user.id, dependencies.clock.now());
  });
}
