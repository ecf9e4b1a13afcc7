import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { toApiError } from '@/services/api/apiError';

/** Returns the function that turns a failed request into a sentence, with placeholders filled from its `details`. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();

  return useCallback(
    (error) => {
      const { code, details } = toApiError(error);
      return t(`errors.${code}`, { replace: details, defaultValue: t('errors.unexpected_error') });
    },
    [t],
  );
}
