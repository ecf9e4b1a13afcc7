import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '@/constants/theme';
import type { TicketStatus } from '@/services/api/generated';
import type { IconName } from '@/shared/components/Icon';
import { Tag } from '@/shared/components/Tag';

export const TICKET_STATUS_STYLES: Record<TicketStatus, { tone: Tone; icon: IconName }> = {
  valid: { tone: 'success', icon: 'check-circle' },
  used: { tone: 'success', icon: 'check' },
  expired: { tone: 'neutral', icon: 'clock-outline' },
  refunded: { tone: 'warning', icon: 'cash-refund' },
};

export function TicketStatusTag({ status }: { status: TicketStatus }): ReactElement {
  const { t } = useTranslation();
  return <Tag label={t(`tickets.status.${status}`)} {...TICKET_STATUS_STYLES[status]} />;
}
