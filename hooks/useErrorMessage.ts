import { useCallback } from 'react';

import { toApiError } from '@/services/api/apiError';

import { useErrorCodeMessage } from './useErrorCodeMessage';

/** Returns the function that turns a failed request into a sentence in the user's language. */
export function useErrorMessage(): (error: unknown) => string {
  const getErrorCodeMessage = useErrorCodeMessage();

  return useCallback(
    (error) => {
      const { code, details } = toApiError(error);
      return getErrorCodeMessage(code, details);
    },
    [getErrorCodeMessage],
  );
}
