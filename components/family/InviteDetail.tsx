import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { formatInviteCode } from '@/helpers/family/codes';
import { useGetInvites } from '@/hooks/apis/invites/useGetInvites';
import { useRevokeInvite } from '@/hooks/apis/invites/useRevokeInvite';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useServices } from '@/hooks/useServices';
import type { Invite } from '@/services/api/generated';
import { AppBar } from '@/shared/components/AppBar';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { IconButton } from '@/shared/components/IconButton';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { QueryContent } from '@/shared/components/QueryContent';
import { Screen } from '@/shared/components/Screen';
import { SkeletonCards } from '@/shared/components/Skeleton';
import { showToast } from '@/shared/components/Toast';

import { DestructiveAction } from './DestructiveAction';
import { InviteCodeCard } from './InviteCodeCard';
import { SavedCardPrompt } from './SavedCardPrompt';
import { useChildNames } from './useChildNames';

function ShareButtons({ invite }: { invite: Invite }): ReactElement {
  const { t } = useTranslation();
  const { textSharing } = useServices();
  const isNarrow = useIsNarrowLayout();
  const code = formatInviteCode(invite.code);

  async function copyCode(): Promise<void> {
    await textSharing.copy(code);
    showToast({ message: t('family.invite.copied') });
  }

  const copyAction = {
    variant: 'tonal',
    icon: 'content-copy',
    label: t('family.invite.copy'),
    onPress: () => void copyCode(),
  } as const;

  return (
    <View style={styles.buttons}>
      {isNarrow ? <IconButton {...copyAction} /> : <Button {...copyAction} />}
      <Button
        icon="share-variant-outline"
        label={t('family.invite.share')}
        onPress={() => void textSharing.share(t('family.invite.shareMessage', { code }))}
        style={styles.shareButton}
      />
    </View>
  );
}

function OpenInvite({ invite }: { invite: Invite }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const revocation = useRevokeInvite();
  const childNames = useChildNames(invite.canViewChildIds);
  const isAdult = invite.role === 'adult';

  return (
    <>
      <InviteCodeCard invite={invite} />
      {isAdult && invite.spendLimitDaily !== 0 && <SavedCardPrompt />}
      <ListCard>
        <ListRow
          icon="account-key-outline"
          title={t('family.permissions.role')}
          value={t(`family.roles.${invite.role}.title`)}
        />
        {isAdult && (
          <ListRow
            icon="wallet-outline"
            title={t('family.invite.dailyLimit')}
            value={invite.spendLimitDaily === null ? t('family.invite.unlimited') : formatMoney(invite.spendLimitDaily)}
          />
        )}
        {isAdult && (
          <ListRow
            icon="eye-outline"
            title={t('family.children')}
            value={childNames || t('family.invite.noChildren')}
          />
        )}
      </ListCard>
      <DestructiveAction
        icon="link-off"
        label={t('family.revoke.action')}
        title={t('family.revoke.title')}
        message={t('family.revoke.message')}
        successMessage={t('family.revoke.done')}
        mutation={revocation}
        onConfirm={() => revocation.mutateAsync(invite.id)}
        onCompleted={() => navigation.goBack()}
      />
    </>
  );
}

export function InviteDetail({ inviteId }: { inviteId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useGetInvites();
  const invite = query.data?.find(({ id }) => id === inviteId);

  return (
    <Screen
      header={<AppBar title={t('family.invite.title')} leading="close" />}
      footer={invite && <ShareButtons invite={invite} />}
    >
      <QueryContent query={query} skeleton={<SkeletonCards count={3} />}>
        {() =>
          invite ? (
            <OpenInvite invite={invite} />
          ) : (
            <EmptyState
              illustration="email-code"
              title={t('family.invite.closedTitle')}
              message={t('family.invite.closedMessage')}
              action={{ label: t('family.invite.backToFamily'), onPress: () => navigation.goBack() }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  shareButton: { flex: 1 },
});
