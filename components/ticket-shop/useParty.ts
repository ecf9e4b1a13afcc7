import { useState } from 'react';

import {
  assignProfiles,
  createDefaultParty,
  type Holder,
  listAssignedMemberIds,
  listTickets,
  type Party,
  type PartyContext,
  type PartyTicket,
  setHolder,
  setTicketCount,
} from '@/helpers/ticket-shop/party';

interface PartyState {
  tickets: PartyTicket[];
  assignedMemberIds: string[];
  changeTicketCount: (ticketTypeId: string, ticketCount: number) => void;
  changeHolder: (ticket: PartyTicket, holder: Holder) => void;
}

/** Until its first edit, the party follows the family's children and their ages on the visit date. */
export function useParty(context: PartyContext): PartyState {
  const [editedParty, setEditedParty] = useState<Party>();
  const party = assignProfiles(editedParty ?? createDefaultParty(context), context);

  return {
    tickets: listTickets(party, context.ticketTypes),
    assignedMemberIds: listAssignedMemberIds(party),
    changeTicketCount: (ticketTypeId, ticketCount) => setEditedParty(setTicketCount(party, ticketTypeId, ticketCount)),
    changeHolder: (ticket, holder) => setEditedParty(setHolder(party, ticket, holder)),
  };
}
