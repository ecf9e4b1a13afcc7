import { useMutation } from '@tanstack/react-query';

import { removeMember, type RemoveMemberParams } from '@/services/api/generated';

import { useInvalidateFamily } from './useInvalidateFamily';

export function useRemoveMember() {
  const invalidateFamily = useInvalidateFamily();
  return useMutation({
    mutationFn: ({ memberId, ...params }: RemoveMemberParams & { memberId: string }) => removeMember(memberId, params),
    // Not awaited, so that the member's screen closes before the refetch empties it.
    onSuccess: () => void invalidateFamily(),
  });
}
