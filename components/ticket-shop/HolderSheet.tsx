import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getAgeOnDate } from '@/helpers/dates/age';
import {
  type ChildProfile,
  findProfile,
  type Holder,
  isAgeAllowed,
  type PartyContext,
  type PartyTicket,
} from '@/helpers/ticket-shop/party';
import { Avatar } from '@/shared/components/Avatar';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { IconTile } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { RadioRow } from '@/shared/components/SelectionRows';

import { GuestForm } from './GuestForm';
import { useAgeRangeText } from './useAgeRangeText';

interface HolderSheetProps {
  ticket: PartyTicket;
  context: PartyContext;
  assignedMemberIds: string[];
  onSelect: (holder: Holder) => void;
  onAddChild: () => void;
  onClose: () => void;
}

export function HolderSheet({
  ticket,
  context,
  assignedMemberIds,
  onSelect,
  onAddChild,
  onClose,
}: HolderSheetProps): ReactElement {
  const { t } = useTranslation();
  const getAgeRangeText = useAgeRangeText();
  const [isGuest, setIsGuest] = useState(ticket.holder.type === 'guest');
  const currentProfile = findProfile(ticket.holder, context.profiles);

  function getUnavailableReason(profile: ChildProfile): string | undefined {
    if (!isAgeAllowed(ticket.ticketType, profile.birthDate, context.visitDate)) {
      return t('shop.holders.needsOtherTicket');
    }
    const hasOtherTicket = profile !== currentProfile && assignedMemberIds.includes(profile.id);
    return hasOtherTicket ? t('shop.holders.alreadyAssigned') : undefined;
  }

  return (
    <BottomSheet
      isOpen
      onClose={onClose}
      title={t('shop.holders.sheetTitle')}
      message={`${t(`shop.ticketNames.${ticket.ticketType.kind}`)} · ${getAgeRangeText(ticket.ticketType)}`}
    >
      {isGuest ? (
        <>
          <GuestForm
            ticket={ticket}
            visitDate={context.visitDate}
            onSubmit={(birthDate) => onSelect({ type: 'guest', birthDate })}
          />
          <Button label={t('shop.holders.chooseProfile')} variant="text" onPress={() => setIsGuest(false)} />
        </>
      ) : (
        <View>
          {context.profiles.map((profile) => {
            const unavailableReason = getUnavailableReason(profile);
            const ageText = t('shop.holders.age', { age: getAgeOnDate(profile.birthDate, context.visitDate) });
            return (
              <RadioRow
                key={profile.id}
                title={profile.name}
                subtitle={unavailableReason ? `${ageText} · ${unavailableReason}` : ageText}
                leading={<Avatar avatarId={profile.avatarId} />}
                isSelected={profile === currentProfile}
                isDisabled={unavailableReason !== undefined}
                onPress={() => onSelect({ type: 'profile', memberId: profile.id })}
              />
            );
          })}
          <ListRow
            title={t('shop.holders.addChild')}
            subtitle={t('shop.holders.addChildHint')}
            leading={<IconTile icon="plus" isRound />}
            onPress={onAddChild}
          />
          <ListRow
            title={t('shop.holders.guest')}
            subtitle={t('shop.holders.guestHint')}
            leading={<IconTile icon="account-heart-outline" tone="media" isRound />}
            onPress={() => setIsGuest(true)}
          />
        </View>
      )}
    </BottomSheet>
  );
}
