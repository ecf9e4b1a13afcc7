import { and, desc, eq, lt, sql, type SQL } from 'drizzle-orm';
import { ApiError } from '../../common/ApiError.js';
import { createPage, getPageBounds, type Page } from '../../common/pagination.js';
import type { Database } from '../../db/database.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import type { UserCaller } from '../auth/authenticateUser.js';
import { activities } from '../catalog/tables.js';
import { listVisibleChildren, type ChildProfile } from '../family/readMembers.js';
import type { CurrencyTransaction, HistoryQuery } from './schemas.js';
import { currencyTransactions } from './tables.js';

function buildPageQuery(database: Database, categoryFilter?: SQL) {
  return database
    .select({
      sequenceNumber: currencyTransactions.sequenceNumber,
      memberId: currencyTransactions.memberId,
      type: currencyTransactions.type,
      amount: currencyTransactions.amount,
      activityId: currencyTransactions.activityId,
      activity: { name: activities.name, zoneId: activities.zoneId, icon: activities.icon },
      counterpartMemberId: currencyTransactions.counterpartMemberId,
      at: currencyTransactions.at,
    })
    .from(currencyTransactions)
    .leftJoin(activities, eq(activities.id, currencyTransactions.activityId))
    .where(
      and(
        eq(currencyTransactions.memberId, sql.placeholder('memberId')),
        categoryFilter,
        lt(currencyTransactions.sequenceNumber, sql.placeholder('sequenceBound')),
      ),
    )
    .orderBy(desc(currencyTransactions.sequenceNumber))
    .limit(sql.placeholder('rowLimit'));
}

const selectPage = definePreparedQuery('select_history_page', (database) => buildPageQuery(database));

const selectCategoryPage = definePreparedQuery('select_history_category_page', (database) =>
  buildPageQuery(database, eq(currencyTransactions.category, sql.placeholder('category'))),
);

type HistoryRow = Awaited<ReturnType<typeof selectPage>>[number];

function serializeTransaction(row: HistoryRow, visibleChildren: ChildProfile[]): CurrencyTransaction {
  const { sequenceNumber, counterpartMemberId, at, ...columns } = row;
  const counterpart = visibleChildren.find((child) => child.id === counterpartMemberId);
  return {
    id: String(sequenceNumber),
    ...columns,
    counterpartMemberId: counterpart?.id ?? null,
    counterpart: counterpart ? { name: counterpart.name, avatarId: counterpart.avatarId } : null,
    at: at.toISOString(),
  };
}

export async function getHistoryPage(
  database: Database,
  caller: UserCaller,
  memberId: string,
  query: HistoryQuery,
): Promise<Page<CurrencyTransaction>> {
  const visibleChildren = await listVisibleChildren(database, caller);
  if (!visibleChildren.some((child) => child.id === memberId)) throw new ApiError('not_found', { memberId });

  const selectRows = query.type ? selectCategoryPage : selectPage;
  const rows = await selectRows(database, { memberId, category: query.type, ...getPageBounds(query) });
  return createPage(rows, query, (row) => serializeTransaction(row, visibleChildren));
}
