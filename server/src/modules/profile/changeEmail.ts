import { eq } from 'drizzle-orm';
import { ApiError } from '../../common/ApiError.js';
import type { Localized } from '../../common/localization.js';
import { isConstraintViolation, runTransaction } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import type { UserCaller } from '../auth/authenticateUser.js';
import { consumeEmailCode, verifyEmailCode } from '../auth/emailCodes.js';
import { confirmPassword } from '../auth/passwords.js';
import { sendNoticeToFormerAddress } from '../auth/sendNoticeToFormerAddress.js';
import { users } from '../auth/tables.js';
import { publishUpdate } from '../live-updates/liveUpdate.js';
import type { EmailContent } from '../notifications/emailJob.js';
import { getUser } from './getUser.js';
import { lockUser } from './lockUser.js';
import type { EmailChange, User } from './schemas.js';

const emailChangedEmail: Localized<EmailContent> = {
  tr: {
    subject: 'Minikent e-posta adresiniz değiştirildi',
    paragraphs: [
      'Hesabınız artık başka bir e-posta adresi kullanıyor.',
      'Bu işlemi siz yapmadıysanız hemen bizimle iletişime geçin.',
    ],
  },
  en: {
    subject: 'Your Minikent email address was changed',
    paragraphs: ['Your account now uses another email address.', "If this wasn't you, contact us right away."],
  },
};

/** The password is required too, so that an unlocked phone is not enough to take the account over. */
export async function changeEmail(
  dependencies: Dependencies,
  { userId }: UserCaller,
  { email, code, password }: EmailChange,
  ipAddress: string,
): Promise<User> {
  const { database } = dependencies;
  const previousUser = await getUser(database, userId);
  const confirmedHash = await confirmPassword(dependencies, { email: previousUser.email, password, ipAddress });
  const verifiedCode = await verifyEmailCode(dependencies, email, code);

  try {
    await runTransaction(database, async (transaction) => {
      await consumeEmailCode(transaction, verifiedCode);
      const user = await lockUser(transaction, userId);
      if (user.passwordHash !== confirmedHash) throw new ApiError('incorrect_password');
      await transaction.update(users).set({ email }).where(eq(users.id, userId));
      await publishUpdate(transaction, { type: 'user', userId }, ['me']);
    });
  } catch (error) {
    throw isConstraintViolation(error, 'users_email_unique') ? new ApiError('email_taken') : error;
  }

  if (email !== previousUser.email) sendNoticeToFormerAddress(dependencies, previousUser, emailChangedEmail);
  return getUser(database, userId);
}
