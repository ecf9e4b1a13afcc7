import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetOrder } from '@/hooks/apis/orders/useGetOrder';
import { Banner } from '@/shared/components/Banner';

/** Leads back to a payment that the user left, so that the same tickets are not bought twice. */
export function PendingOrderBanner({ orderId }: { orderId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: order } = useGetOrder(orderId);
  const openCheckout = (): void => navigation.navigate('Checkout', { orderId });

  if (order?.status === 'paid') {
    return (
      <Banner
        tone="success"
        message={t('shop.pending.paidBanner')}
        action={{ label: t('shop.showTickets'), onPress: openCheckout }}
      />
    );
  }
  if (order?.status !== 'pending') {
    return null;
  }
  return (
    <Banner
      icon="credit-card-clock-outline"
      message={t('shop.pending.banner')}
      action={{ label: t('shop.checkout.showPendingOrder'), onPress: openCheckout }}
    />
  );
}
