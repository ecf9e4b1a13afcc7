import type { Holder, PartyTicket } from './party';

interface LineHolder {
  memberId?: string;
  birthDate?: string;
}

interface OrderLine {
  ticketTypeId: string;
  qty: number;
  holders: LineHolder[];
}

function toLineHolders(holder: Holder): LineHolder[] {
  switch (holder.type) {
    case 'profile':
      return [{ memberId: holder.memberId }];
    case 'guest':
      return [{ birthDate: holder.birthDate }];
    case 'unassigned':
      return [];
  }
}

/** The first adult ticket carries the name of `buyerMemberId`, which is undefined until the buyer has a family. */
export function toOrderLines(tickets: PartyTicket[], buyerMemberId: string | undefined): OrderLine[] {
  const buyerTicket = tickets.find((ticket) => ticket.ticketType.kind === 'adult');
  const ticketTypeIds = [...new Set(tickets.map((ticket) => ticket.ticketType.id))];

  return ticketTypeIds.map((ticketTypeId) => {
    const lineTickets = tickets.filter((ticket) => ticket.ticketType.id === ticketTypeId);
    const holders = lineTickets.flatMap((ticket) =>
      ticket === buyerTicket && buyerMemberId ? [{ memberId: buyerMemberId }] : toLineHolders(ticket.holder),
    );
    return { ticketTypeId, qty: lineTickets.length, holders };
  });
}

/** Keeps the fields that an order request accepts, to order the same tickets again. */
export function copyOrderLines(lines: OrderLine[]): OrderLine[] {
  return lines.map(({ ticketTypeId, qty, holders }) => ({
    ticketTypeId,
    qty,
    holders: holders.map(({ memberId, birthDate }) => (memberId ? { memberId } : { birthDate })),
  }));
}
