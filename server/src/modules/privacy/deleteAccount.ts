import { ApiError } from '../../common/ApiError.js';
import { runTransaction } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import type { Credential } from '../auth/credentialSchemas.js';
import { consumeEmailCode, verifyEmailCode } from '../auth/emailCodes.js';
import { confirmPassword } from '../auth/passwords.js';
import { sendNoticeToFormerAddress } from '../auth/sendNoticeToFormerAddress.js';
import { getUser } from '../profile/getUser.js';
import { lockUser } from '../profile/lockUser.js';
import type { User } from '../profile/schemas.js';
import { createAccountDeletedEmail } from './emails.js';
import { eraseUser } from './eraseUser.js';
import type { ErasureRecord } from './tables.js';

type Account = Pick<User, 'id' | 'email' | 'language'>;

export async function deleteAccountWithCode(
  dependencies: Dependencies,
  account: Account,
  code: string,
  channel: ErasureRecord['channel'],
): Promise<void> {
  const verifiedCode = await verifyEmailCode(dependencies, account.email, code);
  const erasure = await runTransaction(dependencies.database, async (transaction) => {
    await consumeEmailCode(transaction, verifiedCode);
    await lockUser(transaction, account.id);
    return eraseUser(transaction, account.id, { channel, erasedAt: dependencies.clock.now() });
  });
  sendNoticeToFormerAddress(dependencies, account, createAccountDeletedEmail(erasure.id));
}

async function deleteAccountWithPassword(
  dependencies: Dependencies,
  account: Account,
  password: string,
  ipAddress: string,
): Promise<void> {
  const confirmedHash = await confirmPassword(dependencies, { email: account.email, password, ipAddress });
  const erasure = await runTransaction(dependencies.database, async (transaction) => {
    const { passwordHash } = await lockUser(transaction, account.id);
    if (passwordHash !== confirmedHash) throw new ApiError('incorrect_password');
    return eraseUser(transaction, account.id, { channel: 'app', erasedAt: dependencies.clock.now() });
  });
  sendNoticeToFormerAddress(dependencies, account, createAccountDeletedEmail(erasure.id));
}

export async function deleteOwnAccount(
  dependencies: Dependencies,
  userId: string,
  credential: Credential,
  ipAddress: string,
): Promise<void> {
  const account = await getUser(dependencies.database, userId);
  if ('code' in credential) {
    await deleteAccountWithCode(dependencies, account, credential.code, 'app');
  } else {
    await deleteAccountWithPassword(dependencies, account, credential.password, ipAddress);
  }
}
