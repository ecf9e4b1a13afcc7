import { useQueryClient } from '@tanstack/react-query';

import { useIdempotentMutation } from '@/hooks/useIdempotentMutation';
import { createTransfer, type TransferRequest } from '@/services/api/generated';

export function useCreateTransfer() {
  const queryClient = useQueryClient();
  return useIdempotentMutation({
    mutationFn: (request: TransferRequest, requestOptions) => createTransfer(request, requestOptions),
    // A refusal means that the cached balances were out of date.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ['wallets'] }),
  });
}
