import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '@/constants/theme';
import type { OrderStatus } from '@/services/api/generated';
import type { IconName } from '@/shared/components/Icon';
import { Tag } from '@/shared/components/Tag';

const STATUS_STYLES: Record<OrderStatus, { tone: Tone; icon: IconName }> = {
  draft: { tone: 'neutral', icon: 'cart-outline' },
  pending: { tone: 'primary', icon: 'timer-sand' },
  paid: { tone: 'success', icon: 'check' },
  failed: { tone: 'error', icon: 'close' },
  refunded: { tone: 'warning', icon: 'cash-refund' },
};

export function OrderStatusTag({ status }: { status: OrderStatus }): ReactElement {
  const { t } = useTranslation();
  return <Tag label={t(`tickets.orders.status.${status}`)} {...STATUS_STYLES[status]} />;
}
