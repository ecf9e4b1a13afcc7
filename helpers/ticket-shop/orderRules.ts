import { getHolderBirthDate, isAgeAllowed, type PartyContext, type PartyTicket, type TicketKind } from './party';

/** The server enforces these rules. The shop repeats them to explain a problem before the order is sent. */
export const MAX_TICKETS_PER_ORDER = 20;
export const MAX_ADULTS_PER_CHILD = 4;

const KURUS_PER_LIRA = 100;

export type CountProblem = 'childRequired' | 'tooManyAdults' | 'tooManyTickets';
export type HolderProblem = 'holderMissing' | 'ageMismatch';

/** True for an error code or failure reason that only another session can resolve. */
export function isSessionRefusal(code: string): boolean {
  return ['session_full', 'session_cancelled', 'sale_closed'].includes(code);
}

export function countTickets(tickets: PartyTicket[], kind: TicketKind): number {
  return tickets.filter((ticket) => ticket.ticketType.kind === kind).length;
}

export function findCountProblem(tickets: PartyTicket[]): CountProblem | undefined {
  const childCount = countTickets(tickets, 'child');
  if (childCount === 0) {
    return 'childRequired';
  }
  if (countTickets(tickets, 'adult') > childCount * MAX_ADULTS_PER_CHILD) {
    return 'tooManyAdults';
  }
  return tickets.length > MAX_TICKETS_PER_ORDER ? 'tooManyTickets' : undefined;
}

export function findHolderProblem(
  { ticketType, holder }: PartyTicket,
  { profiles, visitDate }: PartyContext,
): HolderProblem | undefined {
  if (ticketType.kind === 'adult') {
    return undefined;
  }
  const birthDate = getHolderBirthDate(holder, profiles);
  if (birthDate === undefined) {
    return 'holderMissing';
  }
  return isAgeAllowed(ticketType, birthDate, visitDate) ? undefined : 'ageMismatch';
}

/** Sums in kuruş, because lira amounts with decimals do not add up exactly in floating point. */
export function getTotalTRY(tickets: PartyTicket[]): number {
  return (
    tickets.reduce((sum, { ticketType }) => sum + Math.round(ticketType.priceTRY * KURUS_PER_LIRA), 0) / KURUS_PER_LIRA
  );
}
