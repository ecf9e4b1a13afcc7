import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getAgeOnDate } from '@/helpers/dates/age';
import { findHolderProblem } from '@/helpers/ticket-shop/orderRules';
import { findProfile, getHolderBirthDate, type PartyContext, type PartyTicket } from '@/helpers/ticket-shop/party';
import { Avatar } from '@/shared/components/Avatar';
import { FieldError } from '@/shared/components/Field';
import { IconTile } from '@/shared/components/Icon';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { SectionHeader } from '@/shared/components/SectionHeader';

import { useAgeRangeText } from './useAgeRangeText';

interface HolderRowProps {
  ticket: PartyTicket;
  context: PartyContext;
  onPress: () => void;
}

function HolderRow({ ticket, context, onPress }: HolderRowProps): ReactElement {
  const { t } = useTranslation();
  const getAgeRangeText = useAgeRangeText();
  const ticketName = t(`shop.ticketNames.${ticket.ticketType.kind}`);
  const profile = findProfile(ticket.holder, context.profiles);
  const birthDate = getHolderBirthDate(ticket.holder, context.profiles);

  if (birthDate === undefined) {
    return (
      <ListRow
        title={t('shop.holders.choose')}
        subtitle={ticketName}
        leading={<IconTile icon="account-plus-outline" isRound />}
        onPress={onPress}
      />
    );
  }

  const age = getAgeOnDate(birthDate, context.visitDate);
  return (
    <ListRow
      title={profile?.name ?? t('shop.holders.guest')}
      subtitle={`${ticketName} · ${t('shop.holders.age', { age })}`}
      leading={<Avatar avatarId={profile?.avatarId} />}
      onPress={onPress}
    >
      {findHolderProblem(ticket, context) && (
        <FieldError message={t('shop.holders.ageMismatch', { age, ageRange: getAgeRangeText(ticket.ticketType) })} />
      )}
    </ListRow>
  );
}

interface HolderListProps {
  tickets: PartyTicket[];
  context: PartyContext;
  onEdit: (ticket: PartyTicket) => void;
}

export function HolderList({ tickets, context, onEdit }: HolderListProps): ReactElement | null {
  const { t } = useTranslation();
  const childTickets = tickets.filter((ticket) => ticket.ticketType.kind !== 'adult');

  if (childTickets.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('shop.holders.title')} />
      <ListCard>
        {childTickets.map((ticket) => (
          <HolderRow
            key={`${ticket.ticketType.id}-${ticket.index}`}
            ticket={ticket}
            context={context}
            onPress={() => onEdit(ticket)}
          />
        ))}
      </ListCard>
    </>
  );
}
