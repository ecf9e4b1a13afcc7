import { ApiError } from '../../common/ApiError.js';
import { runTransaction } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import type { UserCaller } from '../auth/authenticateUser.js';
import { confirmPassword, hashPassword, rejectCommonPassword } from '../auth/passwords.js';
import { replacePassword } from '../auth/replacePassword.js';
import { getUser } from './getUser.js';
import { lockUser } from './lockUser.js';
import type { PasswordChange } from './schemas.js';

export async function changePassword(
  dependencies: Dependencies,
  { userId, accessTokenId }: UserCaller,
  { currentPassword, newPassword }: PasswordChange,
  ipAddress: string,
): Promise<void> {
  rejectCommonPassword(newPassword);
  const { email } = await getUser(dependencies.database, userId);
  const confirmedHash = await confirmPassword(dependencies, { email, password: currentPassword, ipAddress });
  const passwordHash = await hashPassword(newPassword);

  await runTransaction(dependencies.database, async (transaction) => {
    const user = await lockUser(transaction, userId);
    if (user.passwordHash !== confirmedHash) throw new ApiError('incorrect_password');
    await replacePassword(transaction, { userId, passwordHash, keptAccessTokenId: accessTokenId });
  });
}
