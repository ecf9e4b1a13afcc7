import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetOrder } from '@/hooks/apis/orders/useGetOrder';
import { Banner } from '@/shared/components/Banner';

/** Leads back to a payment that the user left, which still holds its seats. */
export function PendingOrderBanner({ orderId }: { orderId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: order } = useGetOrder(orderId);

  if (order?.status !== 'pending') {
    return null;
  }
  return (
    <Banner
      icon="credit-card-clock-outline"
      message={t('shop.pending.banner')}
      action={{
        label: t('shop.checkout.showPendingOrder'),
        onPress: () => navigation.navigate('Checkout', { orderId }),
      }}
    />
  );
}
