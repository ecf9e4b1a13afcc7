import { useInfiniteQuery } from '@tanstack/react-query';

import { listNotifications } from '@/services/api/generated';
import { CURSOR_PAGINATION } from '@/services/api/pagination';

export function useGetNotifications() {
  return useInfiniteQuery({
    queryKey: ['notifications'],
    queryFn: ({ pageParam }) => listNotifications({ cursor: pageParam }),
    ...CURSOR_PAGINATION,
    meta: { persist: true },
  });
}
