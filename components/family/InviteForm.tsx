import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AdultPermissions } from '@/helpers/family/formSchemas';
import { useCreateInvite } from '@/hooks/apis/invites/useCreateInvite';
import { playHaptic } from '@/services/haptics';
import { Card } from '@/shared/components/Card';
import { FormTextField } from '@/shared/components/FormTextField';

import { FormScreen } from './FormScreen';
import { PermissionFields } from './PermissionFields';
import { useAdultForm } from './useAdultForm';

export function InviteForm(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const creation = useCreateInvite();
  const { control, submit, allowLeaving } = useAdultForm();

  function createInvite({ name, ...permissions }: AdultPermissions): void {
    creation.mutate(
      { ...permissions, name: name || undefined },
      {
        onError: () => playHaptic('error'),
        onSuccess: (invite) => {
          playHaptic('success');
          allowLeaving();
          navigation.dispatch(StackActions.replace('Invite', { inviteId: invite.id }));
        },
      },
    );
  }

  return (
    <FormScreen
      title={t('family.inviteAdult')}
      submitLabel={t('family.invite.create')}
      onSubmit={() => submit(createInvite)}
      isSubmitting={creation.isPending}
      error={creation.error}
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
