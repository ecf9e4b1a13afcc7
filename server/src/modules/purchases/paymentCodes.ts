import { addSeconds } from 'date-fns/addSeconds';
import { subHours } from 'date-fns/subHours';
import { and, eq, isNull, lt, sql } from 'drizzle-orm';
import { ApiError } from '../../common/ApiError.js';
import type { RateLimit } from '../../common/rateLimiter.js';
import { generateSecret, hashSecret } from '../../common/secrets.js';
import { runTransaction, type Transaction } from '../../db/database.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import type { Dependencies } from '../../dependencies.js';
import { EVERY_HOUR, type Job } from '../../jobs/defineJob.js';
import type { UserCaller } from '../auth/authenticateUser.js';
import { ensureFamily } from '../family/ensureFamily.js';
import { findDefaultCard } from '../payments/paymentMethods.js';
import { notifyCardHolder } from './notifyCardHolder.js';
import { findPayer } from './payer.js';
import type { PaymentCode } from './schemas.js';
import { paymentCodes } from './tables.js';

const PAYLOAD_PREFIX = 'MKP1:';
const CODE_LIFETIME_SECONDS = 60;

/** Until its row is purged, a late scan is answered with `payment_code_expired` instead of `payment_code_invalid`. */
const EXPIRED_CODE_RETENTION_HOURS = 1;

const CODE_RATE_LIMIT: RateLimit = { name: 'payment_code', maxCount: 60, windowSeconds: 60 };

const hasCodeHash = eq(paymentCodes.codeHash, sql.placeholder('codeHash'));

const selectCode = definePreparedQuery('select_payment_code', (database) =>
  database.select().from(paymentCodes).where(hasCodeHash),
);

const updateUnusedCode = definePreparedQuery('use_payment_code', (database) =>
  database
    .update(paymentCodes)
    .set({ usedAt: sql`${sql.placeholder('now')}` })
    .where(and(hasCodeHash, isNull(paymentCodes.usedAt))),
);

/** Only the owner can add the card that an adult pays with, so the owner is told when an adult needs one. */
async function reportMissingCard({ database, clock }: Dependencies, memberId: string): Promise<void> {
  const payer = await findPayer(database, memberId);
  if (payer && payer.spendLimitDailyKurus !== 0 && !(await findDefaultCard(database, payer.cardHolderUserId))) {
    await notifyCardHolder(database, payer.cardHolderUserId, 'no_payment_method', clock.now());
  }
}

/** Earlier codes stay valid until they expire, so a scan just before the screen renews its code still succeeds. */
export async function issuePaymentCode(dependencies: Dependencies, caller: UserCaller): Promise<PaymentCode> {
  const { database, clock, rateLimiter } = dependencies;
  await rateLimiter.consume(CODE_RATE_LIMIT, caller.userId);

  const now = clock.now();
  const qrPayload = `${PAYLOAD_PREFIX}${generateSecret()}`;
  const expiresAt = addSeconds(now, CODE_LIFETIME_SECONDS);
  const { memberId, role } =
    caller.membership ?? (await runTransaction(database, (transaction) => ensureFamily(transaction, caller, now)));
  await database.insert(paymentCodes).values({ codeHash: hashSecret(qrPayload), memberId, expiresAt });

  if (role === 'adult') await reportMissingCard(dependencies, memberId);
  return { qrPayload, expiresAt: expiresAt.toISOString(), expiresInSeconds: CODE_LIFETIME_SECONDS };
}

export async function getPaymentCodeMemberId(transaction: Transaction, qrPayload: string, now: Date): Promise<string> {
  const [code] = await selectCode(transaction, { codeHash: hashSecret(qrPayload) });
  if (!code) throw new ApiError('payment_code_invalid');
  if (code.usedAt) throw new ApiError('payment_code_used');
  if (code.expiresAt <= now) throw new ApiError('payment_code_expired', { expiresAt: code.expiresAt.toISOString() });
  return code.memberId;
}

/** The conditional UPDATE lets one of several concurrent scans pass. */
export async function consumePaymentCode(transaction: Transaction, qrPayload: string, now: Date): Promise<void> {
  const { rowCount } = await updateUnusedCode(transaction, { codeHash: hashSecret(qrPayload), now });
  if (rowCount === 0) throw new ApiError('payment_code_used');
}

export const purgeExpiredPaymentCodesJob: Job = {
  name: 'purge_expired_payment_codes',
  schedule: EVERY_HOUR,
  async run({ database, clock }) {
    const cutoff = subHours(clock.now(), EXPIRED_CODE_RETENTION_HOURS);
    await database.delete(paymentCodes).where(lt(paymentCodes.expiresAt, cutoff));
  },
};
