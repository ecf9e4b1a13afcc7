import { useIdempotentMutation } from '@/hooks/useIdempotentMutation';
import { payOrder } from '@/services/api/generated';

import { useStoreOrder } from './useStoreOrder';

interface PayOrderVariables {
  orderId: string;
  paymentMethodId: string | undefined;
}

export function usePayOrder() {
  return useIdempotentMutation({
    mutationFn: ({ orderId, paymentMethodId }: PayOrderVariables, requestOptions) =>
      payOrder(orderId, { paymentMethodId }, requestOptions),
    onSuccess: useStoreOrder(),
  });
}
