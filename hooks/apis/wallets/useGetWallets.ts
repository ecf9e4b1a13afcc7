import { useQuery, type QueryClient } from '@tanstack/react-query';

import { listWallets, type Wallet } from '@/services/api/generated';

/** The phone keeps no history of a child who was removed or hidden. Such keys are `['wallets', kind, memberId]`. */
function removeQueriesOfOtherChildren(queryClient: QueryClient, wallets: Wallet[]): void {
  queryClient.removeQueries({
    queryKey: ['wallets'],
    type: 'inactive',
    predicate: ({ queryKey }) => queryKey.length > 2 && !wallets.some(({ memberId }) => memberId === queryKey[2]),
  });
}

export function useGetWallets() {
  return useQuery({
    queryKey: ['wallets'],
    async queryFn({ client }) {
      const { items } = await listWallets();
      removeQueriesOfOtherChildren(client, items);
      return items;
    },
    meta: { persist: true },
  });
}
