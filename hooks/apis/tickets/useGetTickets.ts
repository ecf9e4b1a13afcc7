import { useQuery } from '@tanstack/react-query';

import { listTickets } from '@/services/api/generated';

export function useGetTickets() {
  return useQuery({ queryKey: ['tickets'], queryFn: () => listTickets(), meta: { persist: true } });
}
