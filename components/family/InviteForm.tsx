import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/forms/FormScreen';
import type { AdultPermissions } from '@/helpers/family/formSchemas';
import { useCreateInvite } from '@/hooks/apis/invites/useCreateInvite';
import { playHaptic } from '@/services/haptics';
import { Card } from '@/shared/components/Card';
import { FormTextField } from '@/shared/components/FormTextField';

import { PermissionFields } from './PermissionFields';
import { useAdultForm } from './useAdultForm';

export function InviteForm(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const creation = useCreateInvite();
  const { control, submit, leaveForm } = useAdultForm(createInvite);

  async function createInvite({ name, ...permissions }: AdultPermissions): Promise<void> {
    const invite = await creation.mutateAsync({ ...permissions, name: name || undefined });
    playHaptic('success');
    leaveForm(() => navigation.dispatch(StackActions.replace('Invite', { inviteId: invite.id })));
  }

  return (
    <FormScreen
      title={t('family.inviteAdult')}
      submitLabel={t('family.invite.create')}
      onSubmit={submit}
      leading="close"
      control={control}
    >
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t('family.invite.name')}
          icon="account-outline"
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
      </Card>
      <PermissionFields control={control} />
    </FormScreen>
  );
}
