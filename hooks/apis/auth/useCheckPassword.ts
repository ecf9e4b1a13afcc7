import { useMutation } from '@tanstack/react-query';

import { checkPassword } from '@/services/api/generated';

export function useCheckPassword() {
  return useMutation({ mutationFn: (password: string) => checkPassword({ password }) });
}
