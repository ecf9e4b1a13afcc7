import { useMutation } from '@tanstack/react-query';

import { useAuthActions } from '@/hooks/useAuthActions';
import { deleteMe, type DeleteMeRequest } from '@/services/api/generated';

export function useDeleteMe() {
  const { signOut } = useAuthActions();
  return useMutation({ mutationFn: (request: DeleteMeRequest) => deleteMe(request), onSuccess: () => signOut() });
}
