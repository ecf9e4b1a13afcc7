import { useMemo } from 'react';

import { groupTickets } from '@/helpers/tickets/groupTickets';
import { useNow } from '@/hooks/useNow';

import { useGetTickets } from './useGetTickets';

/** The family's tickets by order, with their status as of `now`. */
export function useGetTicketGroups() {
  const query = useGetTickets();
  const now = useNow();
  const groups = useMemo(() => groupTickets(query.data?.items ?? [], now), [query.data, now]);
  return { query, groups, now };
}
