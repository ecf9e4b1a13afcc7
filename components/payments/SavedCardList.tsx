import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatCard } from '@/helpers/formatting/formatCard';
import { useDeletePaymentMethod } from '@/hooks/apis/paymentMethods/useDeletePaymentMethod';
import { useSetDefaultPaymentMethod } from '@/hooks/apis/paymentMethods/useSetDefaultPaymentMethod';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { PaymentMethod } from '@/services/api/generated';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { IconButton } from '@/shared/components/IconButton';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { RadioRow } from '@/shared/components/SelectionRows';
import { showToast } from '@/shared/components/Toast';

interface RemoveCardSheetProps {
  card: PaymentMethod;
  isOnlyCard: boolean;
  onClose: () => void;
}

function RemoveCardSheet({ card, isOnlyCard, onClose }: RemoveCardSheetProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { mutate: deleteCard, error, isPending } = useDeletePaymentMethod();

  return (
    <ConfirmSheet
      isOpen
      isDanger
      title={t('payments.cards.removeQuestion')}
      message={t(isOnlyCard ? 'payments.cards.removeOnlyCardBody' : 'payments.cards.removeBody')}
      confirmLabel={t('payments.cards.removeConfirm')}
      errorMessage={error ? getErrorMessage(error) : undefined}
      isBusy={isPending}
      onConfirm={() => deleteCard(card.id, { onSuccess: onClose })}
      onClose={onClose}
    >
      <ListCard tone="neutral">
        <ListRow icon="credit-card-outline" tone="transport" title={formatCard(card)} />
      </ListCard>
    </ConfirmSheet>
  );
}

/** An adult can have cards from before they joined the family. They can remove those, but never pay with them. */
export function SavedCardList({ cards, isParent }: { cards: PaymentMethod[]; isParent: boolean }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const icon = useIsNarrowLayout() ? undefined : 'credit-card-outline';
  const selection = useSetDefaultPaymentMethod();
  const [cardToRemove, setCardToRemove] = useState<PaymentMethod | null>(null);
  const defaultCardId = selection.isPending ? selection.variables : cards.find((card) => card.isDefault)?.id;
  // The server lists the default card first, which would move the rows under the user's finger.
  const sortedCards = [...cards].sort((first, second) => first.createdAt.localeCompare(second.createdAt));

  function selectCard(cardId: string): void {
    selection.mutate(cardId, { onError: (error) => showToast({ message: getErrorMessage(error), tone: 'error' }) });
  }

  return (
    <>
      <ListCard>
        {sortedCards.map((card) => (
          <View key={card.id} style={styles.row}>
            <View style={styles.card}>
              {isParent ? (
                <RadioRow
                  icon={icon}
                  tone="transport"
                  title={formatCard(card)}
                  subtitle={card.id === defaultCardId ? t('payments.cards.default') : undefined}
                  isSelected={card.id === defaultCardId}
                  isDisabled={!isOnline}
                  onPress={() => selectCard(card.id)}
                />
              ) : (
                <ListRow icon={icon} tone="transport" title={formatCard(card)} />
              )}
            </View>
            <IconButton
              variant="plain"
              icon="trash-can-outline"
              label={t('payments.cards.remove', { card: formatCard(card) })}
              isDisabled={!isOnline}
              onPress={() => setCardToRemove(card)}
              style={styles.removeButton}
            />
          </View>
        ))}
      </ListCard>
      {cardToRemove && (
        <RemoveCardSheet card={cardToRemove} isOnlyCard={cards.length === 1} onClose={() => setCardToRemove(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  card: { flex: 1 },
  removeButton: { marginRight: -10 },
});
