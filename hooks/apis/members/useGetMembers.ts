import { queryOptions, useQuery } from '@tanstack/react-query';

import { listMembers } from '@/services/api/generated';

export const membersQueryOptions = queryOptions({
  queryKey: ['members'],
  queryFn: async () => (await listMembers()).items,
  meta: { persist: true },
});

export function useGetMembers() {
  return useQuery(membersQueryOptions);
}
