import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatTimeRange } from '@/helpers/formatting/formatTimeRange';
import type { TicketGroup } from '@/helpers/tickets/groupTickets';
import { useFormatters } from '@/hooks/useFormatters';

import { TicketStatusTag } from './TicketStatusTag';
import { VisitRow } from './VisitRow';

export function PastTicketRow({ group }: { group: TicketGroup }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormatters();
  const { orderId, status, session, tickets } = group;
  const [firstUsedAt] = tickets.flatMap((ticket) => ticket.usedAt ?? []).sort();

  const details = [
    t('tickets.ticketCount', { count: tickets.length }),
    firstUsedAt && t('tickets.enteredAt', { time: formatTime(firstUsedAt) }),
    status === 'expired' && t('tickets.notScanned'),
  ];

  return (
    <VisitRow
      date={session.date}
      dateTone={status === 'used' ? 'primary' : 'neutral'}
      title={formatTimeRange(session)}
      subtitle={details.filter(Boolean).join(' · ')}
      statusTag={<TicketStatusTag status={status} />}
      onPress={() => navigation.navigate('TicketPager', { orderId })}
    />
  );
}
