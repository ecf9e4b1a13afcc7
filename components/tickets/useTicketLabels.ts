import { useTranslation } from 'react-i18next';

import type { Ticket } from '@/services/api/generated';

const TICKET_KINDS: Ticket['kind'][] = ['child', 'toddler', 'adult'];

interface TicketLabels {
  /** The holder's name, or the ticket kind for a guest. */
  getHolderLabel: (ticket: Ticket) => string;
  /** "Child ticket · Ages 4–14" */
  getTypeLabel: (ticket: Ticket) => string;
  /** "2 children, 1 adult" */
  getPartyLabel: (tickets: Ticket[]) => string;
}

export function useTicketLabels(): TicketLabels {
  const { t } = useTranslation();

  return {
    getHolderLabel: ({ holderName, kind }) => holderName ?? t(`tickets.kind.${kind}`),
    getTypeLabel({ kind, minAge, maxAge }) {
      const typeName = t(`tickets.typeName.${kind}`);
      return minAge === null || maxAge === null
        ? typeName
        : `${typeName} · ${t('tickets.ageRange', { minAge, maxAge })}`;
    },
    getPartyLabel: (tickets) =>
      TICKET_KINDS.flatMap((kind) => {
        const count = tickets.filter((ticket) => ticket.kind === kind).length;
        return count === 0 ? [] : [t(`tickets.party.${kind}`, { count })];
      }).join(', '),
  };
}
