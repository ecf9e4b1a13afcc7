import { useQuery, type QueryClient } from '@tanstack/react-query';

import { isFamilyQueryKey } from '@/hooks/apis/members/isFamilyQueryKey';
import { getMe, type User } from '@/services/api/generated';
import { ME_QUERY_KEY } from '@/services/api/queryClient';

/** The phone keeps nothing that only a former membership or role could read. Live updates refetch active queries. */
function removeQueriesOfFormerMembership(queryClient: QueryClient, user: User): void {
  const cachedUser = queryClient.getQueryData<User>(ME_QUERY_KEY);
  if (cachedUser?.memberId && (cachedUser.memberId !== user.memberId || cachedUser.role !== user.role)) {
    queryClient.removeQueries({
      type: 'inactive',
      fetchStatus: 'idle',
      predicate: ({ queryKey }) => isFamilyQueryKey(queryKey),
    });
  }
}

export function useGetMe() {
  return useQuery({
    queryKey: ME_QUERY_KEY,
    async queryFn({ client }) {
      const user = await getMe();
      removeQueriesOfFormerMembership(client, user);
      return user;
    },
    meta: { persist: true },
  });
}
