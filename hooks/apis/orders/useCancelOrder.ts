import { useIdempotentMutation } from '@/hooks/useIdempotentMutation';
import { cancelOrder } from '@/services/api/generated';

import { useStoreOrder } from './useStoreOrder';

export function useCancelOrder() {
  return useIdempotentMutation({
    mutationFn: (orderId: string, requestOptions) => cancelOrder(orderId, requestOptions),
    onSuccess: useStoreOrder(),
  });
}
