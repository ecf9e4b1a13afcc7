import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isChild } from '@/helpers/family/members';
import { useGetInvites } from '@/hooks/apis/invites/useGetInvites';
import { useCurrentMember } from '@/hooks/apis/members/useCurrentMember';
import { useGetMembers } from '@/hooks/apis/members/useGetMembers';
import { useGetWallets } from '@/hooks/apis/wallets/useGetWallets';
import { useIsOnline } from '@/hooks/useIsOnline';
import { TabHeader } from '@/shared/components/AppBar';
import { Button } from '@/shared/components/Button';
import { Note } from '@/shared/components/Note';
import { QueryContent } from '@/shared/components/QueryContent';
import { Screen } from '@/shared/components/Screen';

import { AdultsSection } from './AdultsSection';
import { ChildrenSection } from './ChildrenSection';
import { EmptyFamily } from './EmptyFamily';
import { FamilySkeleton } from './FamilySkeleton';
import { InvitesSection } from './InvitesSection';
import { LeaveFamilyButton } from './LeaveFamilyButton';
import { useSyncTimeLabel } from '@/hooks/useSyncTimeLabel';

export function FamilyOverview(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { member: currentMember, isParent } = useCurrentMember();
  const membersQuery = useGetMembers();
  const walletsQuery = useGetWallets();
  const invitesQuery = useGetInvites();
  const syncTimeLabel = useSyncTimeLabel(walletsQuery.dataUpdatedAt);

  const children = membersQuery.data?.filter(isChild) ?? [];
  const invites = (isParent && invitesQuery.data) || [];

  const transferButton = children.length > 1 && (
    <Button
      variant="mino"
      icon="swap-horizontal"
      label={t('family.transfer')}
      isCompact
      isDisabled={!isOnline}
      onPress={() => navigation.navigate('Transfer', {})}
    />
  );

  return (
    <Screen
      header={<TabHeader title={t('family.title')} action={transferButton} />}
      onRefresh={() =>
        Promise.all([membersQuery.refetch(), walletsQuery.refetch(), isParent && invitesQuery.refetch()])
      }
    >
      <QueryContent query={membersQuery} skeleton={<FamilySkeleton />} offlineMessage={t('family.offline')}>
        {(members) =>
          !currentMember || (members.length === 1 && invites.length === 0) ? (
            <EmptyFamily />
          ) : (
            <>
              <ChildrenSection childMembers={children} wallets={walletsQuery.data} isParent={isParent} />
              <AdultsSection members={members} isParent={isParent} />
              <InvitesSection invites={invites} />
              {syncTimeLabel && <Note icon="sync" text={syncTimeLabel} isCaption />}
              {currentMember.isAccountOwner ? (
                <Button
                  variant="text"
                  label={t('family.haveInviteCode')}
                  isCompact
                  isDisabled={!isOnline}
                  onPress={() => navigation.navigate('JoinFamily')}
                />
              ) : (
                <LeaveFamilyButton memberId={currentMember.id} />
              )}
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
