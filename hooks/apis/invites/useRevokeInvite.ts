import { useMutation, useQueryClient } from '@tanstack/react-query';

import { revokeInvite } from '@/services/api/generated';

import { INVITES_QUERY_KEY } from './useGetInvites';

export function useRevokeInvite() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (inviteId: string) => revokeInvite(inviteId),
    // Not awaited: the refetch unmounts the invite's screen, and with it the callbacks passed to `mutate`.
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: INVITES_QUERY_KEY }),
  });
}
