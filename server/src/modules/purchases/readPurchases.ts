import { and, between, desc, eq, inArray, lt, ne, sql } from 'drizzle-orm';
import { ApiError } from '../../common/ApiError.js';
import { convertToLira } from '../../common/money.js';
import { createPage, getPageBounds } from '../../common/pagination.js';
import type { Database } from '../../db/database.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import type { UserCaller } from '../auth/authenticateUser.js';
import { isParent } from '../family/access.js';
import { members } from '../family/tables.js';
import { belongsToMembers, isSpending, spentKurus } from './dailySpending.js';
import type { Purchase, PurchaseHistory, PurchaseQuery } from './schemas.js';
import { serializePurchase } from './serializePurchase.js';
import { purchases } from './tables.js';

const selectPayerIds = definePreparedQuery('select_family_payer_ids', (database) =>
  database
    .select({ id: members.id })
    .from(members)
    .where(and(eq(members.familyId, sql.placeholder('familyId')), ne(members.role, 'child'))),
);

const selectPage = definePreparedQuery('select_purchase_page', (database) =>
  database
    .select()
    .from(purchases)
    .where(and(belongsToMembers, lt(purchases.sequenceNumber, sql.placeholder('sequenceBound'))))
    .orderBy(desc(purchases.sequenceNumber))
    .limit(sql.placeholder('rowLimit')),
);

const selectDailyTotals = definePreparedQuery('select_purchase_daily_totals', (database) =>
  database
    .select({ date: purchases.venueDate, spentKurus })
    .from(purchases)
    .where(
      and(
        belongsToMembers,
        between(purchases.venueDate, sql.placeholder('firstDate'), sql.placeholder('lastDate')),
        isSpending,
      ),
    )
    .groupBy(purchases.venueDate)
    .orderBy(desc(purchases.venueDate)),
);

/** A parent sees the purchases of the whole family, and an adult only their own. */
async function getVisiblePayerIds(database: Database, caller: UserCaller): Promise<string[]> {
  if (!caller.membership) return [];
  if (!isParent(caller)) return [caller.membership.memberId];

  const rows = await selectPayerIds(database, { familyId: caller.membership.familyId });
  return rows.map((row) => row.id);
}

export async function listPurchases(
  database: Database,
  caller: UserCaller,
  query: PurchaseQuery,
): Promise<PurchaseHistory> {
  const visiblePayerIds = await getVisiblePayerIds(database, caller);
  if (query.memberId && !visiblePayerIds.includes(query.memberId)) {
    throw new ApiError('not_found', { memberId: query.memberId });
  }

  const memberIds = query.memberId ? [query.memberId] : visiblePayerIds;
  const rows = await selectPage(database, { memberIds, ...getPageBounds(query) });
  const dates = rows
    .slice(0, query.limit)
    .map((row) => row.venueDate)
    .sort();
  const totals =
    dates.length > 0
      ? await selectDailyTotals(database, { memberIds, firstDate: dates.at(0), lastDate: dates.at(-1) })
      : [];

  return {
    ...createPage(rows, query, serializePurchase),
    dailyTotals: totals.map((total) => ({ date: total.date, totalTRY: convertToLira(total.spentKurus) })),
  };
}

export async function getPurchase(database: Database, caller: UserCaller, purchaseId: string): Promise<Purchase> {
  const visiblePayerIds = await getVisiblePayerIds(database, caller);
  const [row] = await database
    .select()
    .from(purchases)
    .where(and(eq(purchases.id, purchaseId), inArray(purchases.memberId, visiblePayerIds)));
  if (!row) throw new ApiError('not_found', { purchaseId });
  return serializePurchase(row);
}
