import { useMutation } from '@tanstack/react-query';

import { useAuthActions } from '@/hooks/useAuthActions';
import { logOut } from '@/services/api/generated';

/** Clears the phone without waiting for the server, so that it works offline. An unrevoked token expires unused. */
export function useLogOut() {
  const { signOut } = useAuthActions();
  return useMutation({ mutationFn: () => Promise.allSettled([logOut(), signOut()]) });
}
