import { useMutation } from '@tanstack/react-query';

import { deletePaymentMethod } from '@/services/api/generated';

import { useInvalidateCards } from './useInvalidateCards';

export function useDeletePaymentMethod() {
  return useMutation({
    mutationFn: (paymentMethodId: string) => deletePaymentMethod(paymentMethodId),
    onSuccess: useInvalidateCards(),
  });
}
