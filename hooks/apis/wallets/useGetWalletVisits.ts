import { useQuery } from '@tanstack/react-query';

import { listWalletVisits } from '@/services/api/generated';

export function useGetWalletVisits(memberId: string) {
  return useQuery({
    queryKey: ['wallets', 'visits', memberId],
    queryFn: async () => (await listWalletVisits(memberId)).items,
    meta: { persist: true },
  });
}
