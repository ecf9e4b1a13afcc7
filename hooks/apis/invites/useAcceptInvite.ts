import { useIdempotentMutation } from '@/hooks/useIdempotentMutation';
import { acceptInvite } from '@/services/api/generated';

import { useInvalidateFamily } from '../members/useInvalidateFamily';

export function useAcceptInvite() {
  return useIdempotentMutation({
    mutationFn: (code: string, requestOptions) => acceptInvite({ code }, requestOptions),
    onSuccess: useInvalidateFamily(),
  });
}
