import { useQueryClient } from '@tanstack/react-query';

import type { Order } from '@/services/api/generated';

import { getOrderQueryKey } from './useGetOrder';

/** Returns the function that puts a write's response in the cache, so the order shows without another request. */
export function useStoreOrder() {
  const queryClient = useQueryClient();
  return async (order: Order) => {
    const queryKey = getOrderQueryKey(order.id);
    // A read that started before the write would otherwise restore the previous status.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, order);
  };
}
