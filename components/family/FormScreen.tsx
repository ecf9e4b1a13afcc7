import type { ReactElement, ReactNode } from 'react';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import { AppBar } from '@/shared/components/AppBar';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { OfflineBanner } from '@/shared/components/OfflineBanner';
import { Screen } from '@/shared/components/Screen';

interface FormScreenProps {
  title: string;
  submitLabel: string;
  onSubmit: () => void;
  isSubmitting: boolean;
  /** A failure that belongs to no field. It appears beside the button, where it cannot be scrolled out of view. */
  error: Error | null;
  children: ReactNode;
}

export function FormScreen({
  title,
  submitLabel,
  onSubmit,
  isSubmitting,
  error,
  children,
}: FormScreenProps): ReactElement {
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();

  return (
    <Screen
      header={<AppBar title={title} leading="close" />}
      footer={
        <>
          {error && <Banner tone="error" message={getErrorMessage(error)} />}
          <Button label={submitLabel} isBusy={isSubmitting} isDisabled={!isOnline} onPress={onSubmit} />
        </>
      }
    >
      <OfflineBanner />
      {children}
    </Screen>
  );
}
