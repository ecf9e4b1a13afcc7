import { useQuery, type UseQueryOptions } from '@tanstack/react-query';

import { getOrder, type Order } from '@/services/api/generated';

export function getOrderQueryKey(orderId: string) {
  return ['orders', orderId];
}

export function useGetOrder(orderId: string, options?: Pick<UseQueryOptions<Order>, 'refetchInterval'>) {
  return useQuery({
    queryKey: getOrderQueryKey(orderId),
    queryFn: () => getOrder(orderId),
    meta: { persist: true },
    ...options,
  });
}
