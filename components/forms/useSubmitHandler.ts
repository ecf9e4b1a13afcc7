import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useIsOnline } from '@/hooks/useIsOnline';
import { playHaptic } from '@/services/haptics';

interface SubmitCallbacks<Output> {
  onValid: (values: Output) => Promise<unknown>;
  /** Receives a rejection of `onValid`. */
  onError: (error: unknown) => void;
  onInvalid?: () => void;
}

/**
 * Returns the handler of a form's button and of its last field's return key. The key stays active while the button is
 * disabled, so the handler itself ignores a call offline or during a submission.
 */
export function useSubmitHandler<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  { onValid, onError, onInvalid }: SubmitCallbacks<Output>,
): () => void {
  const isOnline = useIsOnline();
  const isSubmitting = useRef(false);

  const submitForm = form.handleSubmit(
    (values) => onValid(values).catch(onError),
    () => {
      playHaptic('error');
      onInvalid?.();
    },
  );

  return () => {
    if (isOnline && !isSubmitting.current) {
      isSubmitting.current = true;
      void submitForm().finally(() => {
        isSubmitting.current = false;
      });
    }
  };
}
