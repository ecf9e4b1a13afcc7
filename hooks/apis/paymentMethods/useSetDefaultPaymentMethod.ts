import { useMutation } from '@tanstack/react-query';

import { setDefaultPaymentMethod } from '@/services/api/generated';

import { useInvalidateCards } from './useInvalidateCards';

export function useSetDefaultPaymentMethod() {
  return useMutation({
    mutationFn: (paymentMethodId: string) => setDefaultPaymentMethod(paymentMethodId),
    onSuccess: useInvalidateCards(),
  });
}
