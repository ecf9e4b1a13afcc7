import { useIdempotentMutation } from '@/hooks/useIdempotentMutation';
import { createMember, type CreateChildRequest } from '@/services/api/generated';

import { useInvalidateFamily } from './useInvalidateFamily';

export function useCreateMember() {
  return useIdempotentMutation({
    mutationFn: (child: CreateChildRequest, requestOptions) => createMember(child, requestOptions),
    onSuccess: useInvalidateFamily(),
  });
}
