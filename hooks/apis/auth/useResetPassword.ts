import { useMutation } from '@tanstack/react-query';

import { useAuthActions } from '@/hooks/useAuthActions';
import { resetPassword, type PasswordResetRequest } from '@/services/api/generated';

export function useResetPassword() {
  const { signIn } = useAuthActions();
  return useMutation({ mutationFn: (request: PasswordResetRequest) => resetPassword(request), onSuccess: signIn });
}
