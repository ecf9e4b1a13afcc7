import { getAgeOnDate } from '@/helpers/dates/age';
import type { Language } from '@/locales';

export type TicketKind = 'child' | 'toddler' | 'adult';

export interface PartyTicketType {
  id: string;
  kind: TicketKind;
  name: Record<Language, string>;
  priceTRY: number;
  minAge: number | null;
  maxAge: number | null;
}

export interface ChildProfile {
  id: string;
  name: string;
  birthDate: string;
  avatarId: string | null;
}

export type Holder =
  | { type: 'profile'; memberId: string }
  | { type: 'guest'; birthDate: string }
  /** `assignProfiles` fills it with a profile that is not in `excludedMemberIds`. An adult ticket stays unassigned. */
  | { type: 'unassigned'; excludedMemberIds?: string[] };

/** The holder of each ticket, by ticket type id. */
export type Party = Record<string, Holder[]>;

export interface PartyContext {
  ticketTypes: PartyTicketType[];
  profiles: ChildProfile[];
  visitDate: string;
}

export interface PartyTicket {
  ticketType: PartyTicketType;
  /** The index among the tickets of `ticketType`. */
  index: number;
  holder: Holder;
}

const UNASSIGNED: Holder = { type: 'unassigned' };

export function isAgeAllowed(ticketType: PartyTicketType, birthDate: string, visitDate: string): boolean {
  const age = getAgeOnDate(birthDate, visitDate);
  return age >= (ticketType.minAge ?? 0) && age <= (ticketType.maxAge ?? Infinity);
}

export function listTickets(party: Party, ticketTypes: PartyTicketType[]): PartyTicket[] {
  return ticketTypes.flatMap((ticketType) =>
    (party[ticketType.id] ?? []).map((holder, index) => ({ ticketType, index, holder })),
  );
}

export function listAssignedMemberIds(party: Party): string[] {
  return Object.values(party)
    .flat()
    .flatMap((holder) => (holder.type === 'profile' ? [holder.memberId] : []));
}

export function findProfile(holder: Holder, profiles: ChildProfile[]): ChildProfile | undefined {
  return holder.type === 'profile' ? profiles.find((profile) => profile.id === holder.memberId) : undefined;
}

/** Is undefined for an unassigned ticket and for a profile that has been removed. */
export function getHolderBirthDate(holder: Holder, profiles: ChildProfile[]): string | undefined {
  return holder.type === 'guest' ? holder.birthDate : findProfile(holder, profiles)?.birthDate;
}

export function setTicketCount(party: Party, ticketTypeId: string, ticketCount: number): Party {
  const holders = party[ticketTypeId] ?? [];
  return { ...party, [ticketTypeId]: Array.from({ length: ticketCount }, (_, index) => holders[index] ?? UNASSIGNED) };
}

export function setHolder(party: Party, { ticketType, index }: PartyTicket, holder: Holder): Party {
  const holders = party[ticketType.id] ?? [];
  return {
    ...party,
    [ticketType.id]: holders.map((current, holderIndex) => (holderIndex === index ? holder : current)),
  };
}

/** Gives each unassigned child or toddler ticket the first profile of the right age that has no ticket yet. */
export function assignProfiles(party: Party, { ticketTypes, profiles, visitDate }: PartyContext): Party {
  let assignedParty = party;
  for (const ticket of listTickets(party, ticketTypes)) {
    if (ticket.ticketType.kind === 'adult' || ticket.holder.type !== 'unassigned') {
      continue;
    }
    const unavailableIds = [...listAssignedMemberIds(assignedParty), ...(ticket.holder.excludedMemberIds ?? [])];
    const profile = profiles.find(
      ({ id, birthDate }) => !unavailableIds.includes(id) && isAgeAllowed(ticket.ticketType, birthDate, visitDate),
    );
    if (profile) {
      assignedParty = setHolder(assignedParty, ticket, { type: 'profile', memberId: profile.id });
    }
  }
  return assignedParty;
}

/** One adult and a ticket for each of the family's children, with at least one child ticket. */
export function createDefaultParty({ ticketTypes, profiles, visitDate }: PartyContext): Party {
  const findTicketType = (birthDate: string) =>
    ticketTypes.find((ticketType) => ticketType.kind !== 'adult' && isAgeAllowed(ticketType, birthDate, visitDate));

  let party: Party = {};
  for (const ticketType of ticketTypes) {
    const profileCount = profiles.filter(({ birthDate }) => findTicketType(birthDate) === ticketType).length;
    party = setTicketCount(party, ticketType.id, profileCount);
  }
  for (const kind of ['child', 'adult']) {
    const ticketType = ticketTypes.find((candidate) => candidate.kind === kind);
    const hasTicket = listTickets(party, ticketTypes).some((ticket) => ticket.ticketType.kind === kind);
    if (ticketType && !hasTicket) {
      party = setTicketCount(party, ticketType.id, 1);
    }
  }
  return party;
}
