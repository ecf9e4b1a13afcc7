import { useQuery } from '@tanstack/react-query';

import { getDeletionSummary } from '@/services/api/generated';

/** Not cached: the user must see what a deletion would remove now. */
export function useGetDeletionSummary() {
  return useQuery({ queryKey: ['deletionSummary'], queryFn: () => getDeletionSummary(), gcTime: 0 });
}
