import { ApiError } from '../../common/ApiError.js';
import { getAgeOnDate } from '../../common/venueTime.js';
import { isSessionOnSale } from '../sessions/saleWindow.js';
import type { MembersById, TicketType } from './orderSubqueries.js';
import type { OrderRequest } from './schemas.js';
import type { Holder, OrderLine } from './tables.js';

const MAX_TICKET_COUNT = 20;
const MAX_ADULTS_PER_CHILD = 4;

interface OrderContext {
  ticketTypes: TicketType[];
  membersById: MembersById;
  visitDate: string;
}

/** Returns why a session takes no order or payment now, or null. */
export function getSaleRefusal(
  session: { endsAt: Date; cancelledAt: Date | null },
  now: Date,
): 'session_cancelled' | 'sale_closed' | null {
  if (session.cancelledAt) return 'session_cancelled';
  return isSessionOnSale(session, now) ? null : 'sale_closed';
}

export function countTickets(lines: OrderLine[], kind?: OrderLine['kind']): number {
  return lines.reduce((count, line) => (kind === undefined || line.kind === kind ? count + line.qty : count), 0);
}

function assertTicketCounts(lines: OrderLine[]): void {
  const childCount = countTickets(lines, 'child');
  if (childCount === 0) throw new ApiError('child_ticket_required');
  if (countTickets(lines) > MAX_TICKET_COUNT) throw new ApiError('too_many_tickets', { maxCount: MAX_TICKET_COUNT });

  const maxCount = childCount * MAX_ADULTS_PER_CHILD;
  if (countTickets(lines, 'adult') > maxCount) throw new ApiError('too_many_adults', { maxCount });
}

function assertHolderFitsLine(holder: Holder, line: OrderLine, context: OrderContext, path: string): void {
  const member = holder.memberId ? context.membersById[holder.memberId] : undefined;
  if (holder.memberId && !member) throw new ApiError('not_found', { path, memberId: holder.memberId });

  const { ticketTypeId, minAge, maxAge } = line;
  const birthDate = member ? member.birthDate : holder.birthDate;
  const age = birthDate ? getAgeOnDate(birthDate, context.visitDate) : null;
  // Only parents and adults have no birth date.
  const isMatch = age === null ? line.kind === 'adult' : age >= (minAge ?? 0) && age <= (maxAge ?? Infinity);
  if (!isMatch) throw new ApiError('holder_age_mismatch', { path, ticketTypeId, age, minAge, maxAge });
}

function assertHolders(lines: OrderLine[], holdersByLine: Holder[][], context: OrderContext): void {
  const memberIds = holdersByLine.flat().flatMap((holder) => holder.memberId ?? []);
  if (new Set(memberIds).size < memberIds.length) throw new ApiError('holder_duplicated');

  for (const [lineIndex, line] of lines.entries()) {
    const holders = holdersByLine[lineIndex] ?? [];
    const path = `lines.${lineIndex}.holders`;
    const hasValidCount = line.kind === 'adult' ? holders.length <= line.qty : holders.length === line.qty;
    if (!hasValidCount) throw new ApiError('holder_required', { path, qty: line.qty, holderCount: holders.length });
    holders.forEach((holder, index) => assertHolderFitsLine(holder, line, context, `${path}.${index}`));
  }
}

/** Checks every rule on an order's content, and copies each ticket type into its line. Drops lines of quantity 0. */
export function buildOrderLines(
  requestedLines: OrderRequest['lines'],
  context: OrderContext,
): { lines: OrderLine[]; holdersByLine: Holder[][] } {
  const lines = requestedLines.map(({ ticketTypeId, qty }): OrderLine => {
    const ticketType = context.ticketTypes.find(({ id }) => id === ticketTypeId);
    if (!ticketType) throw new ApiError('ticket_type_unavailable', { ticketTypeId });
    const { kind, name, minAge, maxAge, priceKurus } = ticketType;
    return { ticketTypeId, kind, name, minAge, maxAge, qty, unitPriceKurus: priceKurus };
  });
  const holdersByLine = requestedLines.map((line) => line.holders ?? []);

  assertTicketCounts(lines);
  assertHolders(lines, holdersByLine, context);
  return {
    lines: lines.filter((line) => line.qty > 0),
    holdersByLine: holdersByLine.filter((_holders, index) => lines[index]?.qty !== 0),
  };
}
