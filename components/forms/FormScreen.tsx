import type { PropsWithChildren, ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { useIsOnline } from '@/hooks/useIsOnline';
import { AppBar } from '@/shared/components/AppBar';
import { Button } from '@/shared/components/Button';
import { OfflineBanner } from '@/shared/components/OfflineBanner';
import { Screen } from '@/shared/components/Screen';

import { FormErrorBanner } from './FormErrorBanner';

interface FormScreenProps<Values extends FieldValues, Output> extends PropsWithChildren {
  title: string;
  leading?: 'back' | 'close';
  control: Control<Values, unknown, Output>;
  submitLabel: string;
  onSubmit: () => void;
  isDestructive?: boolean;
}

/** A failure that belongs to no field appears beside the button, where it cannot be scrolled out of view. */
export function FormScreen<Values extends FieldValues, Output>({
  title,
  leading,
  control,
  submitLabel,
  onSubmit,
  isDestructive = false,
  children,
}: FormScreenProps<Values, Output>): ReactElement {
  const isOnline = useIsOnline();
  const { isSubmitting } = useFormState({ control });

  return (
    <Screen
      header={<AppBar title={title} leading={leading} />}
      footer={
        <>
          <FormErrorBanner control={control} />
          <Button
            label={submitLabel}
            variant={isDestructive ? 'danger' : 'filled'}
            isBusy={isSubmitting}
            isDisabled={!isOnline}
            onPress={onSubmit}
          />
        </>
      }
    >
      <OfflineBanner />
      {children}
    </Screen>
  );
}
