import { useMutation, useQueryClient } from '@tanstack/react-query';

import { changeEmail, type ChangeEmailRequest } from '@/services/api/generated';
import { ME_QUERY_KEY } from '@/services/api/queryClient';

export function useChangeEmail() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request: ChangeEmailRequest) => changeEmail(request),
    onSuccess: (user) => queryClient.setQueryData(ME_QUERY_KEY, user),
  });
}
