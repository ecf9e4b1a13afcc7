import { useInfiniteQuery } from '@tanstack/react-query';

import { listPurchases } from '@/services/api/generated';
import { CURSOR_PAGINATION } from '@/services/api/pagination';

export function useGetPurchases(memberId: string) {
  return useInfiniteQuery({
    queryKey: ['purchases', 'history', memberId],
    queryFn: ({ pageParam }) => listPurchases({ memberId, cursor: pageParam }),
    ...CURSOR_PAGINATION,
    meta: { persist: true },
  });
}
