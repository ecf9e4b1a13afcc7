import { useInfiniteQuery } from '@tanstack/react-query';

import { listOrders } from '@/services/api/generated';
import { CURSOR_PAGINATION } from '@/services/api/pagination';

export function useGetOrders() {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ['orders'],
    queryFn: ({ pageParam }) => listOrders({ cursor: pageParam }),
    meta: { persist: true },
  });
}
