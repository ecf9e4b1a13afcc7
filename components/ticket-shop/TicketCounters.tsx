import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  countTickets,
  findCountProblem,
  MAX_ADULTS_PER_CHILD,
  MAX_TICKETS_PER_ORDER,
} from '@/helpers/ticket-shop/orderRules';
import type { PartyTicket, PartyTicketType } from '@/helpers/ticket-shop/party';
import { useFormatters } from '@/hooks/useFormatters';
import { Banner } from '@/shared/components/Banner';
import { Counter } from '@/shared/components/Counter';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { Note } from '@/shared/components/Note';

import { useAgeRangeText } from './useAgeRangeText';

interface TicketCountersProps {
  ticketTypes: PartyTicketType[];
  tickets: PartyTicket[];
  /** Undefined until a session is chosen. */
  remainingSeatCount: number | undefined;
  onChangeCount: (ticketTypeId: string, ticketCount: number) => void;
}

export function TicketCounters({
  ticketTypes,
  tickets,
  remainingSeatCount,
  onChangeCount,
}: TicketCountersProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, localize } = useFormatters();
  const getAgeRangeText = useAgeRangeText();
  const countProblem = findCountProblem(tickets);
  const limits = { maxAdults: MAX_ADULTS_PER_CHILD, maxTickets: MAX_TICKETS_PER_ORDER };

  return (
    <>
      <ListCard>
        {ticketTypes.map((ticketType) => {
          const title = localize(ticketType.name);
          const ticketCount = tickets.filter((ticket) => ticket.ticketType.id === ticketType.id).length;
          return (
            <ListRow
              key={ticketType.id}
              title={title}
              subtitle={`${getAgeRangeText(ticketType)} · ${formatMoney(ticketType.priceTRY)}`}
              trailing={
                <Counter
                  label={title}
                  value={ticketCount}
                  max={ticketCount + MAX_TICKETS_PER_ORDER - tickets.length}
                  onChange={(nextCount) => onChangeCount(ticketType.id, nextCount)}
                />
              }
            />
          );
        })}
      </ListCard>
      {countProblem && <Banner tone="error" message={t(`shop.rules.${countProblem}`, limits)} />}
      {remainingSeatCount !== undefined && tickets.length > remainingSeatCount && (
        <Banner
          tone="warning"
          title={t('shop.rules.seatShortage', { count: remainingSeatCount })}
          message={t('shop.rules.seatShortageHint')}
        />
      )}
      {tickets.length === MAX_TICKETS_PER_ORDER && <Note text={t('shop.rules.tooManyTickets', limits)} />}
      {!countProblem && countTickets(tickets, 'adult') === 0 && (
        <Note icon="account-child-outline" text={t('shop.rules.supervision')} />
      )}
    </>
  );
}
