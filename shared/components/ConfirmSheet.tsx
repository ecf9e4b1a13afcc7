import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Banner } from './Banner';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { Button } from './Button';

interface ConfirmSheetProps extends Pick<
  BottomSheetProps,
  'isOpen' | 'onClose' | 'message' | 'illustration' | 'children'
> {
  title: string;
  confirmLabel: string;
  onConfirm: () => void;
  cancelLabel?: string;
  errorMessage?: string;
  isDanger?: boolean;
  isBusy?: boolean;
  isConfirmDisabled?: boolean;
}

export function ConfirmSheet({
  confirmLabel,
  onConfirm,
  cancelLabel,
  errorMessage,
  isDanger = false,
  isBusy = false,
  isConfirmDisabled = false,
  children,
  ...props
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet isDismissible={!isBusy} {...props}>
      {children}
      {errorMessage ? <Banner tone="error" message={errorMessage} /> : null}
      <View style={styles.actions}>
        <Button
          label={confirmLabel}
          variant={isDanger ? 'danger' : 'filled'}
          isBusy={isBusy}
          isDisabled={isConfirmDisabled}
          onPress={onConfirm}
        />
        <Button label={cancelLabel ?? t('ui.cancel')} variant="tonal" isDisabled={isBusy} onPress={props.onClose} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, marginTop: spacing.xs },
});
