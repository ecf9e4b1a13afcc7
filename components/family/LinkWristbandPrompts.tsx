import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Child } from '@/helpers/family/members';
import { isWaitingForWristband } from '@/helpers/family/wristbands';
import { useGetTickets } from '@/hooks/apis/tickets/useGetTickets';
import { useNow } from '@/hooks/useNow';
import { Banner } from '@/shared/components/Banner';

export function LinkWristbandPrompts({ childMembers }: { childMembers: Child[] }): ReactElement[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const tickets = useGetTickets().data?.items ?? [];

  return childMembers
    .filter((child) => isWaitingForWristband(child, tickets, now))
    .map((child) => (
      <Banner
        key={child.id}
        icon="watch-variant"
        title={t('family.linkWristband.title', { name: child.name })}
        message={t('family.linkWristband.message')}
        action={{
          label: t('family.linkWristband.action'),
          onPress: () => navigation.navigate('ChildForm', { memberId: child.id, isLinkingWristband: true }),
        }}
      />
    ));
}
