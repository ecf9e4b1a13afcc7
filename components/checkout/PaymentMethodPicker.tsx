import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatCard } from '@/helpers/formatting/formatCard';
import type { PaymentMethod } from '@/services/api/generated';
import { ListCard } from '@/shared/components/ListCard';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { RadioRow } from '@/shared/components/SelectionRows';

interface PaymentMethodPickerProps {
  paymentMethods: PaymentMethod[];
  /** Undefined selects the processor's card form. */
  selectedId: string | undefined;
  onSelect: (paymentMethodId: string | undefined) => void;
  isDisabled: boolean;
}

export function PaymentMethodPicker({
  paymentMethods,
  selectedId,
  onSelect,
  isDisabled,
}: PaymentMethodPickerProps): ReactElement {
  const { t } = useTranslation();
  const hasSavedCards = paymentMethods.length > 0;

  return (
    <>
      <SectionHeader title={t('shop.checkout.payWith')} />
      <View role="radiogroup" aria-label={t('shop.checkout.payWith')}>
        <ListCard>
          {paymentMethods.map((paymentMethod) => (
            <RadioRow
              key={paymentMethod.id}
              icon="credit-card-outline"
              tone="primary"
              title={formatCard(paymentMethod)}
              subtitle={t('shop.checkout.savedCard')}
              isSelected={paymentMethod.id === selectedId}
              isDisabled={isDisabled}
              onPress={() => onSelect(paymentMethod.id)}
            />
          ))}
          <RadioRow
            icon={hasSavedCards ? 'plus' : 'credit-card-outline'}
            tone={hasSavedCards ? 'neutral' : 'primary'}
            title={t(hasSavedCards ? 'shop.checkout.useAnotherCard' : 'shop.checkout.newCard')}
            subtitle={hasSavedCards ? undefined : t('shop.checkout.newCardHint')}
            isSelected={selectedId === undefined}
            isDisabled={isDisabled}
            onPress={() => onSelect(undefined)}
          />
        </ListCard>
      </View>
    </>
  );
}
