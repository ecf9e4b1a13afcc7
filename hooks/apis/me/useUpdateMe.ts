import { useMutation, useQueryClient } from '@tanstack/react-query';

import { updateMe, type UpdateMeRequest } from '@/services/api/generated';
import { ME_QUERY_KEY } from '@/services/api/queryClient';

export function useUpdateMe() {
  const queryClient = useQueryClient();

  return useMutation({
    // Updates in one scope run in order, so an earlier response cannot overwrite a later one.
    scope: { id: 'me' },
    mutationFn: (changes: UpdateMeRequest) => updateMe(changes),
    async onSuccess(user) {
      await queryClient.cancelQueries({ queryKey: ME_QUERY_KEY, exact: true });
      queryClient.setQueryData(ME_QUERY_KEY, user);
      void queryClient.invalidateQueries({ queryKey: ['members'] });
    },
  });
}
