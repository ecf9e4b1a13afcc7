import { and, desc, eq, isNotNull, lt, or, sql } from 'drizzle-orm';
import { ApiError } from '../../common/ApiError.js';
import { convertToLira } from '../../common/money.js';
import { createPage, getPageBounds, type Page, type PageQuery } from '../../common/pagination.js';
import type { Database } from '../../db/database.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import type { UserCaller } from '../auth/authenticateUser.js';
import { charges } from '../payments/tables.js';
import { sessions } from '../sessions/tables.js';
import { entryGrantAmount, familyMembersById, type MembersById } from './orderSubqueries.js';
import { formatOrderNumber } from './orderNumber.js';
import type { Order } from './schemas.js';
import { orderHolders, orders, type Holder } from './tables.js';

export interface OrderViewer {
  userId: string;
  /** Null for a user without a family, who has no orders. */
  familyId: string | null;
}

function selectOrders(database: Database) {
  return database
    .select({
      id: orders.id,
      sequenceNumber: orders.sequenceNumber,
      userId: orders.userId,
      sessionId: orders.sessionId,
      lines: orders.lines,
      totalKurus: orders.totalKurus,
      status: orders.status,
      failureReason: orders.failureReason,
      chargeId: orders.chargeId,
      createdAt: orders.createdAt,
      expiresAt: orders.expiresAt,
      paidAt: orders.paidAt,
      refundedAt: orders.refundedAt,
      date: sessions.date,
      startTime: sessions.startTime,
      endTime: sessions.endTime,
      startsAt: sessions.startsAt,
      endsAt: sessions.endsAt,
      paymentUrl: charges.paymentUrl,
      cardBrand: charges.cardBrand,
      cardLast4: charges.cardLast4,
      holdersByLine: orderHolders.holdersByLine,
      membersById: familyMembersById,
      entryGrantAmount,
    })
    .from(orders)
    .innerJoin(sessions, eq(sessions.id, orders.sessionId))
    .leftJoin(charges, eq(charges.id, orders.chargeId))
    .leftJoin(orderHolders, eq(orderHolders.orderId, orders.id));
}

const isFamilyOrder = eq(orders.familyId, sql.placeholder('familyId'));

const selectOrder = definePreparedQuery('select_order', (database) =>
  selectOrders(database).where(and(eq(orders.id, sql.placeholder('orderId')), isFamilyOrder)),
);

/** An order whose payment never started is not part of the history. */
const selectOrderPage = definePreparedQuery('select_order_page', (database) =>
  selectOrders(database)
    .where(
      and(
        isFamilyOrder,
        lt(orders.sequenceNumber, sql.placeholder('sequenceBound')),
        or(isNotNull(orders.chargeId), isNotNull(orders.paidAt)),
      ),
    )
    .orderBy(desc(orders.sequenceNumber))
    .limit(sql.placeholder('rowLimit')),
);

type OrderView = Awaited<ReturnType<typeof selectOrder>>[number];

function serializeHolders(holders: Holder[], membersById: MembersById): Order['lines'][number]['holders'] {
  return holders.flatMap((holder) => {
    if (!holder.memberId) return [holder];
    const member = membersById[holder.memberId];
    return member ? [{ ...holder, name: member.name, avatarId: member.avatarId }] : [];
  });
}

export function serializeOrder(row: OrderView, viewer: OrderViewer): Order {
  return {
    id: row.id,
    orderNumber: formatOrderNumber(row.sequenceNumber),
    userId: row.userId,
    sessionId: row.sessionId,
    session: {
      id: row.sessionId,
      date: row.date,
      startTime: row.startTime,
      endTime: row.endTime,
      startsAt: row.startsAt.toISOString(),
      endsAt: row.endsAt.toISOString(),
    },
    lines: row.lines.map(({ ticketTypeId, kind, name, qty, unitPriceKurus }, index) => ({
      ticketTypeId,
      kind,
      name,
      qty,
      unitPriceTRY: convertToLira(unitPriceKurus),
      holders: serializeHolders(row.holdersByLine?.[index] ?? [], row.membersById),
    })),
    totalTRY: convertToLira(row.totalKurus),
    status: row.status,
    failureReason: row.failureReason,
    // The form saves a card to the payer's account, so another parent does not get it.
    paymentUrl: row.status === 'pending' && row.userId === viewer.userId ? row.paymentUrl : null,
    paymentRef: row.chargeId,
    card: row.cardBrand && row.cardLast4 ? { brand: row.cardBrand, last4: row.cardLast4 } : null,
    entryGrantAmount: row.entryGrantAmount,
    createdAt: row.createdAt.toISOString(),
    expiresAt: row.expiresAt.toISOString(),
    paidAt: row.paidAt?.toISOString() ?? null,
    refundedAt: row.refundedAt?.toISOString() ?? null,
  };
}

export function getOrderViewer({ userId, membership }: UserCaller): OrderViewer {
  return { userId, familyId: membership?.familyId ?? null };
}

export async function readOrder(database: Database, viewer: OrderViewer, orderId: string): Promise<Order> {
  const [row] = await selectOrder(database, { orderId, familyId: viewer.familyId });
  if (!row) throw new ApiError('not_found', { orderId });
  return serializeOrder(row, viewer);
}

export async function listOrders(database: Database, viewer: OrderViewer, query: PageQuery): Promise<Page<Order>> {
  const rows = await selectOrderPage(database, { familyId: viewer.familyId, ...getPageBounds(query) });
  return createPage(rows, query, (row) => serializeOrder(row, viewer));
}

/** Includes the orders paid in a former family. Holders are named only while `viewer.familyId` is their family. */
export async function listOrdersOfPayer(database: Database, viewer: OrderViewer): Promise<Order[]> {
  const rows = await selectOrders(database)
    .where(eq(orders.userId, viewer.userId))
    .orderBy(orders.sequenceNumber)
    .execute({ familyId: viewer.familyId });
  return rows.map((row) => serializeOrder(row, viewer));
}
