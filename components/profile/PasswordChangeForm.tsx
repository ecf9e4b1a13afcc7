import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { PasswordField } from '@/components/auth/CredentialFields';
import { FieldCard } from '@/components/auth/FieldCard';
import { useShowFormError } from '@/components/auth/useShowFormError';
import { createCurrentPasswordSchema, createNewPasswordSchema } from '@/helpers/auth/fieldSchemas';
import { useChangePassword } from '@/hooks/apis/me/useChangePassword';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { playHaptic } from '@/services/haptics';
import { Note } from '@/shared/components/Note';
import { showToast } from '@/shared/components/Toast';

import { SettingsFormScreen } from './SettingsFormScreen';

export function PasswordChangeForm(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const changePassword = useChangePassword();
  const form = useForm({
    resolver: zodResolver(
      z.object({ currentPassword: createCurrentPasswordSchema(t), newPassword: createNewPasswordSchema(t) }),
    ),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const showError = useShowFormError(form, {
    incorrect_password: 'currentPassword',
    password_too_common: 'newPassword',
  });
  const { allowLeaving } = useDiscardConfirmation(form.formState.isDirty);

  const savePassword = form.handleSubmit(async (passwords) => {
    try {
      await changePassword.mutateAsync(passwords);
      playHaptic('success');
      showToast({ message: t('profile.changePassword.done') });
      allowLeaving();
      navigation.goBack();
    } catch (error) {
      showError(error);
    }
  });

  return (
    <SettingsFormScreen
      title={t('profile.changePassword.title')}
      control={form.control}
      submitLabel={t('profile.edit.save')}
      onSubmit={savePassword}
    >
      <FieldCard>
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('profile.changePassword.currentPassword')}
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <PasswordField
          control={form.control}
          name="newPassword"
          label={t('auth.fields.newPassword')}
          isNew
          isLast
          onSubmitEditing={savePassword}
        />
      </FieldCard>
      <Note text={t('profile.changePassword.note')} />
    </SettingsFormScreen>
  );
}
