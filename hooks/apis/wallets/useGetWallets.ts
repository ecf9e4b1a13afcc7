import { useQuery } from '@tanstack/react-query';

import { listWallets } from '@/services/api/generated';

export function useGetWallets() {
  return useQuery({ queryKey: ['wallets'], queryFn: async () => (await listWallets()).items, meta: { persist: true } });
}
