import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import type { Invite } from '@/services/api/generated';
import { IconTile } from '@/shared/components/Icon';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { SectionHeader } from '@/shared/components/SectionHeader';

export function InvitesSection({ invites }: { invites: Invite[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();

  if (invites.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('family.openInvites')} />
      <ListCard>
        {invites.map((invite) => (
          <ListRow
            key={invite.id}
            leading={<IconTile icon="email-fast-outline" size={48} isRound />}
            title={invite.name ?? t(`family.roles.${invite.role}.title`)}
            subtitle={t('family.invite.expires', { time: formatDateTime(invite.expiresAt) })}
            onPress={() => navigation.navigate('Invite', { inviteId: invite.id })}
          />
        ))}
      </ListCard>
    </>
  );
}
