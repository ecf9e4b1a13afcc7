import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useServerFieldErrors } from '@/hooks/useServerFieldErrors';
import { toApiError } from '@/services/api/apiError';
import type { ErrorCode } from '@/services/api/generated';
import { playHaptic } from '@/services/haptics';

/**
 * Returns the function that shows a failed request in `form`: beside the field that `fieldsByErrorCode` or the
 * response names, and otherwise as `errors.root`, which the next submit clears.
 */
export function useShowFormError<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  fieldsByErrorCode: Partial<Record<ErrorCode, Path<Values>>> = {},
): (error: unknown) => void {
  const getErrorMessage = useErrorMessage();
  const markInvalidFields = useServerFieldErrors(form);
  const fields = new Map(Object.entries(fieldsByErrorCode));

  return (error) => {
    playHaptic('error');
    if (!markInvalidFields(error)) {
      const fieldName = fields.get(toApiError(error).code);
      form.setError(fieldName ?? 'root', { message: getErrorMessage(error) }, { shouldFocus: fieldName !== undefined });
    }
  };
}
