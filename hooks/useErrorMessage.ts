import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { translations } from '@/locales';
import { toApiError } from '@/services/api/apiError';

const FEATURE_NAMES = Object.keys(translations.en);

/**
 * Returns the function that turns a failed request into a sentence in the user's language. It finds the error's code
 * in the `errors` object of any feature's text, and fills the placeholders from the error's `details`.
 */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();

  return useCallback(
    (error) => {
      const { code, details } = toApiError(error);
      const keys = FEATURE_NAMES.map((featureName) => `${featureName}.errors.${code}`);
      return t(keys, { replace: details, defaultValue: t('common.errors.unexpected_error') });
    },
    [t],
  );
}
