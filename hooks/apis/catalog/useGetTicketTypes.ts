import { useQuery } from '@tanstack/react-query';

import { listTicketTypes } from '@/services/api/generated';

export function useGetTicketTypes() {
  return useQuery({ queryKey: ['catalog', 'ticketTypes'], queryFn: () => listTicketTypes(), meta: { persist: true } });
}
