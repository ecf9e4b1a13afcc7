import { useQueryClient } from '@tanstack/react-query';

import { useIdempotentMutation } from '@/hooks/useIdempotentMutation';
import { createOrder, type OrderRequest } from '@/services/api/generated';

import { useStoreOrder } from './useStoreOrder';

export function useCreateOrder() {
  const queryClient = useQueryClient();
  return useIdempotentMutation({
    mutationFn: (request: OrderRequest, requestOptions) => createOrder(request, requestOptions),
    onSuccess: useStoreOrder(),
    // A refusal can mean that the seat counts on screen are out of date.
    onError: () => void queryClient.invalidateQueries({ queryKey: ['sessions'] }),
  });
}
