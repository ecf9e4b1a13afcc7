import { and, desc, eq, sql } from 'drizzle-orm';
import { convertToLira } from '../../common/money.js';
import { getVenueDate } from '../../common/venueTime.js';
import type { Database } from '../../db/database.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import type { DatabaseDependencies } from '../../dependencies.js';
import type { UserCaller } from '../auth/authenticateUser.js';
import { families, members } from '../family/tables.js';
import { findDefaultCard } from '../payments/paymentMethods.js';
import { getSpendingToday } from './dailySpending.js';
import type { PayerStatus } from './schemas.js';
import { serializePurchase } from './serializePurchase.js';
import { purchases } from './tables.js';

const MAX_LISTED_PURCHASE_COUNT = 20;

export interface Payer {
  memberId: string;
  familyId: string;
  /** A parent pays with their own card, and an adult with the account owner's. */
  cardHolderUserId: string;
  spendLimitDailyKurus: number | null;
}

const selectPayer = definePreparedQuery('select_payer', (database) =>
  database
    .select({
      memberId: members.id,
      familyId: members.familyId,
      cardHolderUserId: sql<string>`CASE ${members.role} WHEN 'owner' THEN ${members.userId} ELSE ${families.ownerUserId} END`,
      spendLimitDailyKurus: members.spendLimitDailyKurus,
    })
    .from(members)
    .innerJoin(families, eq(families.id, members.familyId))
    .where(eq(members.id, sql.placeholder('memberId'))),
);

const selectPurchasesOfDay = definePreparedQuery('select_purchases_of_day', (database) =>
  database
    .select()
    .from(purchases)
    .where(
      and(eq(purchases.memberId, sql.placeholder('memberId')), eq(purchases.venueDate, sql.placeholder('venueDate'))),
    )
    .orderBy(desc(purchases.sequenceNumber))
    .limit(MAX_LISTED_PURCHASE_COUNT),
);

export async function findPayer(database: Database, memberId: string): Promise<Payer | undefined> {
  const [payer] = await selectPayer(database, { memberId });
  return payer;
}

export async function getSpentTodayKurus(database: Database, memberId: string, now: Date): Promise<number> {
  const spending = await getSpendingToday(database, [memberId], now);
  return spending.get(memberId) ?? 0;
}

export async function getPayerStatus(
  { database, clock }: DatabaseDependencies,
  caller: UserCaller,
): Promise<PayerStatus> {
  const now = clock.now();
  const payer = caller.membership ? await findPayer(database, caller.membership.memberId) : undefined;
  const card = await findDefaultCard(database, payer?.cardHolderUserId ?? caller.userId);
  const rows = payer
    ? await selectPurchasesOfDay(database, { memberId: payer.memberId, venueDate: getVenueDate(now) })
    : [];
  const spentKurus = payer ? await getSpentTodayKurus(database, payer.memberId, now) : 0;
  const limitKurus = payer?.spendLimitDailyKurus ?? null;

  return {
    card: card ? { brand: card.brand, last4: card.last4 } : null,
    spendLimitDaily: limitKurus === null ? null : convertToLira(limitKurus),
    spentTodayTRY: convertToLira(spentKurus),
    // A parent can lower the limit below what is already spent.
    remainingTodayTRY: limitKurus === null ? null : convertToLira(Math.max(0, limitKurus - spentKurus)),
    purchasesToday: rows.map(serializePurchase),
  };
}
