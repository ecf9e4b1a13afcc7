import { queryOptions, useQuery } from '@tanstack/react-query';

import { listUpcomingPlans } from '@/services/api/generated';

export const upcomingPlansQuery = queryOptions({
  queryKey: ['plan', 'upcoming'],
  queryFn: async () => (await listUpcomingPlans()).items,
  meta: { persist: true },
});

export function useGetUpcomingPlans() {
  return useQuery(upcomingPlansQuery);
}
