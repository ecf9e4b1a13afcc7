import { useMutation } from '@tanstack/react-query';

import { changePassword, type ChangePasswordRequest } from '@/services/api/generated';

export function useChangePassword() {
  return useMutation({ mutationFn: (request: ChangePasswordRequest) => changePassword(request) });
}
