import { dictionary } from '@zxcvbn-ts/language-common';
import argon2 from 'argon2';
import { ApiError } from '../../common/ApiError.js';
import type { Dependencies } from '../../dependencies.js';
import { findUserByEmail } from './findUserByEmail.js';
import { PASSWORD_FAILURES_PER_EMAIL_AND_IP_ADDRESS } from './rateLimits.js';

/** OWASP's recommended argon2id parameters; `memoryCost` is in KiB. */
const HASH_OPTIONS = { type: argon2.argon2id, memoryCost: 19_456, timeCost: 2, parallelism: 1 } as const;

export interface PasswordAttempt {
  email: string;
  password: string;
  ipAddress: string;
}

export function hashPassword(password: string): Promise<string> {
  return argon2.hash(password, HASH_OPTIONS);
}

export function rejectCommonPassword(password: string): void {
  if (dictionary['passwords-common'].includes(password.toLowerCase())) throw new ApiError('password_too_common');
}

/** Returns the stored hash that `password` matches, or null. An unknown `email` costs one hash too, so timing is equal. */
export async function verifyPassword(
  { database, rateLimiter }: Dependencies,
  { email, password, ipAddress }: PasswordAttempt,
): Promise<string | null> {
  const subject = `${email} ${ipAddress}`;
  await rateLimiter.consume(PASSWORD_FAILURES_PER_EMAIL_AND_IP_ADDRESS, subject);

  const user = await findUserByEmail(database, email);
  if (!user) {
    await hashPassword(password);
    return null;
  }
  if (!(await argon2.verify(user.passwordHash, password))) return null;

  await rateLimiter.restore(PASSWORD_FAILURES_PER_EMAIL_AND_IP_ADDRESS, subject);
  return user.passwordHash;
}

/** For a signed-in user's sensitive change. Returns the stored hash, which a concurrent reset replaces. */
export async function confirmPassword(dependencies: Dependencies, attempt: PasswordAttempt): Promise<string> {
  const passwordHash = await verifyPassword(dependencies, attempt);
  if (!passwordHash) throw new ApiError('incorrect_password');
  return passwordHash;
}
