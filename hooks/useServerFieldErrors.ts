import { get, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getInvalidFieldPaths } from '@/services/api/apiError';

/**
 * Returns the function that marks the form's fields that a `validation_failed` response names. It returns false when
 * it marked none, and the caller then shows the error itself.
 */
export function useServerFieldErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
): (error: unknown) => boolean {
  const { t } = useTranslation();
  const isFormField = (path: string): path is Path<Values> => get(form.getValues(), path) !== undefined;

  return (error) => {
    const fieldPaths = getInvalidFieldPaths(error).filter(isFormField);
    for (const path of fieldPaths) {
      form.setError(path, { type: 'server', message: t('common.invalidValue') });
    }
    return fieldPaths.length > 0;
  };
}
