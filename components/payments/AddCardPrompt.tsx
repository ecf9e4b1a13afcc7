import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { EmptyState } from '@/shared/components/EmptyState';
import { Text } from '@/shared/components/Text';

import { useAddCardAction } from './useAddCardAction';

export function AddCardPrompt({ title, message }: { title: string; message: string }): ReactElement {
  const { t } = useTranslation();
  const addCardAction = useAddCardAction();

  return (
    <EmptyState illustration="add-card" title={title} message={message} action={addCardAction}>
      <Text variant="caption" color="onSurfaceVariant" align="center" style={styles.note}>
        {t('payments.cards.verificationNote')}
      </Text>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: spacing.sm, paddingHorizontal: spacing.lg },
});
