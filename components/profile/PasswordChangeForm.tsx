import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { PasswordField } from '@/components/auth/CredentialFields';
import { FieldCard } from '@/components/forms/FieldCard';
import { FormHeading } from '@/components/forms/FormHeading';
import { FormScreen } from '@/components/forms/FormScreen';
import { useFormExit } from '@/components/forms/useFormExit';
import { useShowFormError } from '@/components/forms/useShowFormError';
import { useSubmitHandler } from '@/components/forms/useSubmitHandler';
import { createCurrentPasswordSchema, createNewPasswordSchema } from '@/helpers/auth/fieldSchemas';
import { useChangePassword } from '@/hooks/apis/me/useChangePassword';
import { Note } from '@/shared/components/Note';

export function PasswordChangeForm(): ReactElement {
  const { t } = useTranslation();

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
  const { completeForm } = useFormExit(form.formState.isDirty);

  const savePassword = useSubmitHandler(form, {
    async onValid(passwords) {
      await changePassword.mutateAsync(passwords);
      completeForm(t('profile.changePassword.done'));
    },
    onError: showError,
  });

  return (
    <FormScreen
      title={t('profile.changePassword.title')}
      control={form.control}
      submitLabel={t('profile.edit.save')}
      onSubmit={savePassword}
    >
      <FormHeading title={t('profile.changePassword.heading')} message={t('profile.changePassword.body')} />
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
    </FormScreen>
  );
}
