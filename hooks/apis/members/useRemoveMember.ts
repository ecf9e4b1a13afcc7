import { useMutation } from '@tanstack/react-query';

import { removeMember, type RemoveMemberParams } from '@/services/api/generated';

import { useInvalidateFamily } from './useInvalidateFamily';

export function useRemoveMember() {
  const invalidateFamily = useInvalidateFamily();
  return useMutation({
    mutationFn: ({ memberId, ...params }: RemoveMemberParams & { memberId: string }) => removeMember(memberId, params),
    // Not awaited: the refetch unmounts the member's screen, and with it the callbacks passed to `mutate`.
    onSuccess: () => void invalidateFamily(),
  });
}
