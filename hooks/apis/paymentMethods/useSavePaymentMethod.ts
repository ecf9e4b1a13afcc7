import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import { createCardVerification, getCardVerification } from '@/services/api/generated';

import { useInvalidateCards } from './useInvalidateCards';

/** Opens the processor's form, and reads the result from the server once the user is back. */
export function useSavePaymentMethod() {
  const { paymentBrowser } = useServices();
  return useMutation({
    async mutationFn() {
      const { id, paymentUrl } = await createCardVerification();
      await paymentBrowser.open(paymentUrl);
      return getCardVerification(id);
    },
    onSuccess: useInvalidateCards(),
  });
}
