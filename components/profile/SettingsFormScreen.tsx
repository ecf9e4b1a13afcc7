import type { PropsWithChildren, ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { FormErrorBanner } from '@/components/auth/FormErrorBanner';
import { useIsOnline } from '@/hooks/useIsOnline';
import { AppBar } from '@/shared/components/AppBar';
import { Button } from '@/shared/components/Button';
import { OfflineBanner } from '@/shared/components/OfflineBanner';
import { Screen } from '@/shared/components/Screen';

interface SettingsFormScreenProps<Values extends FieldValues> extends PropsWithChildren {
  title: string;
  control: Control<Values>;
  submitLabel: string;
  onSubmit: () => void;
  isDestructive?: boolean;
}

export function SettingsFormScreen<Values extends FieldValues>({
  title,
  control,
  submitLabel,
  onSubmit,
  isDestructive = false,
  children,
}: SettingsFormScreenProps<Values>): ReactElement {
  const isOnline = useIsOnline();
  const { isSubmitting } = useFormState({ control });

  return (
    <Screen
      header={<AppBar title={title} />}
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
