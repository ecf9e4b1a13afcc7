import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isSessionRefusal } from '@/helpers/ticket-shop/orderRules';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { toApiError } from '@/services/api/apiError';
import { Banner } from '@/shared/components/Banner';

interface PaymentErrorBannerProps {
  error: unknown;
  onOpenOrder: (orderId: string) => void;
  onChooseSession: () => void;
}

export function PaymentErrorBanner({ error, onOpenOrder, onChooseSession }: PaymentErrorBannerProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { code, details } = toApiError(error);

  function getAction(): { label: string; onPress: () => void } | undefined {
    const { orderId } = details;
    if (code === 'order_pending' && typeof orderId === 'string') {
      return { label: t('shop.checkout.showPendingOrder'), onPress: () => onOpenOrder(orderId) };
    }
    return isSessionRefusal(code) ? { label: t('shop.failed.chooseSession'), onPress: onChooseSession } : undefined;
  }

  return <Banner tone="error" message={getErrorMessage(error)} action={getAction()} />;
}
