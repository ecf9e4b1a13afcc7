import { useQueryClient } from '@tanstack/react-query';

import { useIdempotentMutation } from '@/hooks/useIdempotentMutation';
import { createInvite, type CreateInviteRequest, type Invite } from '@/services/api/generated';

import { useInvalidateFamily } from '../members/useInvalidateFamily';
import { INVITES_QUERY_KEY } from './useGetInvites';

export function useCreateInvite() {
  const queryClient = useQueryClient();
  const invalidateFamily = useInvalidateFamily();

  return useIdempotentMutation({
    mutationFn: (request: CreateInviteRequest, requestOptions) => createInvite(request, requestOptions),
    onSuccess: (invite) => {
      queryClient.setQueryData<Invite[]>(INVITES_QUERY_KEY, (invites = []) => [
        ...invites.filter(({ id }) => id !== invite.id),
        invite,
      ]);
      void invalidateFamily();
    },
  });
}
