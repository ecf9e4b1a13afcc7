import { useMutation } from '@tanstack/react-query';

import { updateMember, type UpdateMemberRequest } from '@/services/api/generated';

import { useInvalidateFamily } from './useInvalidateFamily';

export function useUpdateMember() {
  return useMutation({
    mutationFn: ({ memberId, ...changes }: UpdateMemberRequest & { memberId: string }) =>
      updateMember(memberId, changes),
    onSuccess: useInvalidateFamily(),
  });
}
