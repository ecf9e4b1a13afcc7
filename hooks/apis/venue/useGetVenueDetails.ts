import { useQuery } from '@tanstack/react-query';

import { getVenueDetails } from '@/services/api/generated';

export function useGetVenueDetails() {
  return useQuery({ queryKey: ['catalog', 'venue'], queryFn: () => getVenueDetails(), meta: { persist: true } });
}
