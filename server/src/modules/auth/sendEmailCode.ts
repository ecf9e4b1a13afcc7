import { randomInt } from 'node:crypto';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { subSeconds } from 'date-fns/subSeconds';
import { eq, lte } from 'drizzle-orm';
import { ApiError } from '../../common/ApiError.js';
import type { Language } from '../../common/localization.js';
import type { Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { EMAIL_CODE_LENGTH } from './credentialSchemas.js';
import { CODE_LIFETIME_MINUTES, deleteEmailCode, hashEmailCode, type HashedEmailCode } from './emailCodes.js';
import { createCodeEmail } from './emails.js';
import { findUserByEmail } from './findUserByEmail.js';
import { CODES_PER_EMAIL } from './rateLimits.js';
import type { CodeRequest } from './schemas.js';
import { emailCodes } from './tables.js';

const RESEND_INTERVAL_SECONDS = 60;
const DEFAULT_LANGUAGE: Language = 'tr';

function generateEmailCode(): string {
  return String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
}

async function getAccountLanguage(database: Database, email: string): Promise<Language> {
  const user = await findUserByEmail(database, email);
  return user?.language ?? DEFAULT_LANGUAGE;
}

/** Replaces the address's code, unless that one is younger than `RESEND_INTERVAL_SECONDS`. */
async function storeEmailCode(database: Database, hashedCode: HashedEmailCode, now: Date): Promise<void> {
  const values = { ...hashedCode, failedAttemptCount: 0, sentAt: now };
  const { rowCount } = await database
    .insert(emailCodes)
    .values(values)
    .onConflictDoUpdate({
      target: emailCodes.emailHash,
      set: values,
      setWhere: lte(emailCodes.sentAt, subSeconds(now, RESEND_INTERVAL_SECONDS)),
    });
  if (rowCount === 1) return;

  const [outstandingCode] = await database.select().from(emailCodes).where(eq(emailCodes.emailHash, values.emailHash));
  const elapsedSeconds = differenceInSeconds(now, outstandingCode?.sentAt ?? now);
  throw new ApiError('email_code_already_sent', { retryAfterSeconds: RESEND_INTERVAL_SECONDS - elapsedSeconds });
}

async function deliverEmailCode(dependencies: Dependencies, email: string, language: Language): Promise<void> {
  const { database, clock, configuration, mailer, logger } = dependencies;
  const code = generateEmailCode();
  const hashedCode = hashEmailCode(configuration.HASH_SECRET, email, code);
  await storeEmailCode(database, hashedCode, clock.now());

  try {
    await mailer.send({ to: email, ...createCodeEmail(code, CODE_LIFETIME_MINUTES)[language] });
  } catch (error) {
    logger.error({ error }, 'Sending an email code failed');
    await deleteEmailCode(database, hashedCode);
    throw new ApiError('service_unavailable');
  }
}

/** Does the same work whether or not `email` has an account. Only a delivered code counts toward the limit. */
export async function sendEmailCode(dependencies: Dependencies, { email, language }: CodeRequest): Promise<void> {
  const { database, rateLimiter } = dependencies;
  await rateLimiter.consume(CODES_PER_EMAIL, email);
  try {
    await deliverEmailCode(dependencies, email, language ?? (await getAccountLanguage(database, email)));
  } catch (error) {
    await rateLimiter.restore(CODES_PER_EMAIL, email);
    throw error;
  }
}
