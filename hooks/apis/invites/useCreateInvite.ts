import { useIdempotentMutation } from '@/hooks/useIdempotentMutation';
import { createInvite, type CreateInviteRequest } from '@/services/api/generated';

import { useInvalidateFamily } from '../members/useInvalidateFamily';

export function useCreateInvite() {
  return useIdempotentMutation({
    mutationFn: (invite: CreateInviteRequest, requestOptions) => createInvite(invite, requestOptions),
    onSuccess: useInvalidateFamily(),
  });
}
