import { useMutation } from '@tanstack/react-query';

import { useAuthActions } from '@/hooks/useAuthActions';
import { logIn, type LoginRequest } from '@/services/api/generated';

export function useLogIn() {
  const { signIn } = useAuthActions();
  return useMutation({ mutationFn: (request: LoginRequest) => logIn(request), onSuccess: signIn });
}
