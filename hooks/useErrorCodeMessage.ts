import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { translations } from '@/locales';

const FEATURE_NAMES = Object.keys(translations.en);

/** Finds `code` in the `errors` object of any feature's text. `details` fills the message's placeholders. */
export function useErrorCodeMessage(): (code: string, details?: Record<string, unknown>) => string {
  const { t } = useTranslation();

  return useCallback(
    (code, details) =>
      t(
        FEATURE_NAMES.map((featureName) => `${featureName}.errors.${code}`),
        { replace: details, defaultValue: t('common.errors.unexpected_error') },
      ),
    [t],
  );
}
