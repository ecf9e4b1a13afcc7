import { useMutation } from '@tanstack/react-query';

import { useAuthActions } from '@/hooks/useAuthActions';
import { signUp, type SignUpRequest } from '@/services/api/generated';

export function useSignUp() {
  const { signIn } = useAuthActions();
  return useMutation({ mutationFn: (request: SignUpRequest) => signUp(request), onSuccess: signIn });
}
