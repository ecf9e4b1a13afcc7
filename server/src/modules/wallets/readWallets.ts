import { desc, eq, sql } from 'drizzle-orm';
import { ApiError } from '../../common/ApiError.js';
import type { Database } from '../../db/database.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import type { UserCaller } from '../auth/authenticateUser.js';
import { canViewChild } from '../family/access.js';
import { members } from '../family/tables.js';
import type { Wallet, WalletVisit } from './schemas.js';
import { wallets, walletVisits } from './tables.js';

const MAX_VISIT_COUNT = 12;

export const walletColumns = { memberId: wallets.memberId, balance: wallets.balance, updatedAt: wallets.updatedAt };

const selectFamilyWallets = definePreparedQuery('select_family_wallets', (database) =>
  database
    .select(walletColumns)
    .from(members)
    .innerJoin(wallets, eq(wallets.memberId, members.id))
    .where(eq(members.familyId, sql.placeholder('familyId')))
    .orderBy(members.birthDate, members.createdAt, members.id),
);

const selectLatestVisits = definePreparedQuery('select_latest_wallet_visits', (database) =>
  database
    .select({ date: walletVisits.date, earned: walletVisits.earned, spent: walletVisits.spent })
    .from(walletVisits)
    .where(eq(walletVisits.memberId, sql.placeholder('memberId')))
    .orderBy(desc(walletVisits.date))
    .limit(MAX_VISIT_COUNT),
);

export function serializeWallet({ memberId, balance, updatedAt }: typeof wallets.$inferSelect): Wallet {
  return { memberId, balance, updatedAt: updatedAt.toISOString() };
}

export async function listWallets(database: Database, caller: UserCaller): Promise<Wallet[]> {
  if (!caller.membership) return [];

  const rows = await selectFamilyWallets(database, { familyId: caller.membership.familyId });
  return rows.filter((row) => canViewChild(caller, row.memberId)).map(serializeWallet);
}

/** A hidden child is indistinguishable from one who does not exist. */
export function getWallet(visibleWallets: Wallet[], memberId: string): Wallet {
  const wallet = visibleWallets.find((candidate) => candidate.memberId === memberId);
  if (!wallet) throw new ApiError('not_found', { memberId });
  return wallet;
}

export async function listVisits(database: Database, caller: UserCaller, memberId: string): Promise<WalletVisit[]> {
  const wallet = getWallet(await listWallets(database, caller), memberId);
  const visits = await selectLatestVisits(database, { memberId: wallet.memberId });
  return visits.toReversed();
}
