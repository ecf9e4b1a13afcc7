import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormScreen } from '@/components/forms/FormScreen';
import { spacing } from '@/constants/theme';
import type { AdultPermissions } from '@/helpers/family/formSchemas';
import { useGetMembers } from '@/hooks/apis/members/useGetMembers';
import { useRemoveMember } from '@/hooks/apis/members/useRemoveMember';
import { useUpdateMember } from '@/hooks/apis/members/useUpdateMember';
import type { Member } from '@/services/api/generated';
import { Avatar } from '@/shared/components/Avatar';
import { Banner } from '@/shared/components/Banner';
import { Text } from '@/shared/components/Text';

import { DestructiveAction } from './DestructiveAction';
import { MemberFallback } from './MemberFallback';
import { PermissionFields } from './PermissionFields';
import { useAdultForm } from './useAdultForm';

function AdultForm({ adult }: { adult: Member }): ReactElement {
  const { t } = useTranslation();

  const update = useUpdateMember();
  const removal = useRemoveMember();
  const { control, submit, completeForm, returnToFamily } = useAdultForm(savePermissions, adult);

  async function savePermissions({ role, spendLimitDaily, canViewChildIds }: AdultPermissions): Promise<void> {
    await update.mutateAsync({ memberId: adult.id, role, spendLimitDaily, canViewChildIds });
    completeForm(t('family.saved'));
  }

  return (
    <FormScreen
      title={t('family.permissions.title')}
      submitLabel={t('family.save')}
      onSubmit={submit}
      leading="close"
      control={control}
    >
      <View style={styles.profile}>
        <Avatar avatarId={adult.avatarId} size={56} ringColor="surface" />
        <Text variant="title" style={styles.name}>
          {adult.name}
        </Text>
      </View>
      <PermissionFields control={control} />
      <DestructiveAction
        icon="account-remove-outline"
        label={t('family.removeAdult.action')}
        title={t('family.removeAdult.title', { name: adult.name })}
        message={t('family.removeAdult.message')}
        successMessage={t('family.memberRemoved', { name: adult.name })}
        mutation={removal}
        onConfirm={() => removal.mutateAsync({ memberId: adult.id })}
        onCompleted={returnToFamily}
      >
        <Banner tone="warning" icon="qrcode" message={t('family.removeAdult.ticketWarning')} />
      </DestructiveAction>
    </FormScreen>
  );
}

export function AdultEditor({ memberId }: { memberId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useGetMembers();
  const adult = query.data?.find(({ id }) => id === memberId);

  return adult ? <AdultForm adult={adult} /> : <MemberFallback title={t('family.permissions.title')} query={query} />;
}

const styles = StyleSheet.create({
  profile: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
});
