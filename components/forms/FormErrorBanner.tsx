import type { ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { Banner } from '@/shared/components/Banner';

/** Shows the form's error that belongs to no field. */
export function FormErrorBanner<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactElement | null {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Banner tone="error" message={message} /> : null;
}
