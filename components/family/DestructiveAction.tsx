import { useState, type ReactElement, type ReactNode } from 'react';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import { playHaptic } from '@/services/haptics';
import { Button } from '@/shared/components/Button';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import type { IconName } from '@/shared/components/Icon';
import { showToast } from '@/shared/components/Toast';

interface DestructiveActionProps {
  label: string;
  icon: IconName;
  title: string;
  message: string;
  confirmLabel?: string;
  successMessage: string;
  mutation: { isPending: boolean; error: Error | null; reset: () => void };
  /** Calls the `mutateAsync` of `mutation`. The callbacks of `mutate` are dropped if a live update unmounts the button. */
  onConfirm: () => Promise<unknown>;
  onCompleted?: () => void;
  /** Shown in the sheet, above its buttons. */
  children?: ReactNode;
}

/** A button that runs `mutation` after a confirmation. A failure is shown in the sheet, which stays open. */
export function DestructiveAction({
  label,
  icon,
  confirmLabel = label,
  successMessage,
  mutation,
  onConfirm,
  onCompleted,
  ...sheetProps
}: DestructiveActionProps): ReactElement {
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(): void {
    mutation.reset();
    setIsSheetOpen(true);
  }

  function handleSuccess(): void {
    setIsSheetOpen(false);
    showToast({ message: successMessage });
    onCompleted?.();
  }

  return (
    <>
      <Button variant="dangerText" icon={icon} label={label} isDisabled={!isOnline} onPress={openSheet} />
      <ConfirmSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        confirmLabel={confirmLabel}
        onConfirm={() => void onConfirm().then(handleSuccess, () => playHaptic('error'))}
        errorMessage={mutation.error ? getErrorMessage(mutation.error) : undefined}
        isBusy={mutation.isPending}
        isDanger
        {...sheetProps}
      />
    </>
  );
}
