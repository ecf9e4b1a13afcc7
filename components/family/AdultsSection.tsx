import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isChild } from '@/helpers/family/members';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Member } from '@/services/api/generated';
import { ListCard } from '@/shared/components/ListCard';
import { SectionHeader } from '@/shared/components/SectionHeader';

import { AdultRow } from './AdultRow';

interface AdultsSectionProps {
  members: Member[];
  isParent: boolean;
}

export function AdultsSection({ members, isParent }: AdultsSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const inviteAction = {
    label: t('family.inviteAdultShort'),
    'aria-label': t('family.inviteAdult'),
    icon: 'plus',
    isDisabled: !useIsOnline(),
    onPress: () => navigation.navigate('InviteAdult'),
  } as const;

  return (
    <>
      <SectionHeader title={t('family.adults')} action={isParent ? inviteAction : undefined} />
      <ListCard>
        {members
          .filter((member) => !isChild(member))
          .map((adult) => (
            <AdultRow
              key={adult.id}
              adult={adult}
              isEditable={isParent && !adult.isAccountOwner && !adult.isCurrentUser}
            />
          ))}
      </ListCard>
    </>
  );
}
