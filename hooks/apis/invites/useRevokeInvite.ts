import { useMutation, useQueryClient } from '@tanstack/react-query';

import { revokeInvite } from '@/services/api/generated';

import { INVITES_QUERY_KEY } from './useGetInvites';

export function useRevokeInvite() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (inviteId: string) => revokeInvite(inviteId),
    // Not awaited, so that the invite's screen closes before the refetch empties it.
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: INVITES_QUERY_KEY }),
  });
}
