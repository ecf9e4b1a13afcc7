import { useQueryClient } from '@tanstack/react-query';

/** The payer status, under `purchases`, names the default card. */
export function useInvalidateCards() {
  const queryClient = useQueryClient();
  return () =>
    Promise.all([
      queryClient.invalidateQueries({ queryKey: ['paymentMethods'] }),
      queryClient.invalidateQueries({ queryKey: ['purchases'] }),
    ]);
}
