import { useQuery } from '@tanstack/react-query';

import { listActivities } from '@/services/api/generated';

export function useGetActivities() {
  return useQuery({
    queryKey: ['catalog', 'activities'],
    queryFn: async () => (await listActivities()).items,
    meta: { persist: true },
  });
}
