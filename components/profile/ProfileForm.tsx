import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { NameField } from '@/components/auth/CredentialFields';
import { FieldCard } from '@/components/forms/FieldCard';
import { FormScreen } from '@/components/forms/FormScreen';
import { useFormExit } from '@/components/forms/useFormExit';
import { useShowFormError } from '@/components/forms/useShowFormError';
import { useSubmitHandler } from '@/components/forms/useSubmitHandler';
import { ADULT_AVATAR_IDS } from '@/constants/artwork';
import { createNameSchema } from '@/helpers/auth/fieldSchemas';
import { formatPhone } from '@/helpers/profile/formatPhone';
import { useUpdateMe } from '@/hooks/apis/me/useUpdateMe';
import type { User } from '@/services/api/generated';
import { AvatarPicker } from '@/shared/components/AvatarPicker';
import { FormTextField } from '@/shared/components/FormTextField';

export function ProfileForm({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();

  const updateMe = useUpdateMe();
  const form = useForm({
    // The server normalizes and checks the phone number.
    resolver: zodResolver(
      z.object({ avatarId: z.enum(ADULT_AVATAR_IDS), displayName: createNameSchema(t), phone: z.string().trim() }),
    ),
    defaultValues: { avatarId: user.avatarId, displayName: user.displayName, phone: formatPhone(user.phone ?? '') },
  });
  const { control, formState } = form;
  const showError = useShowFormError(form);
  const { completeForm } = useFormExit(formState.isDirty);

  const saveProfile = useSubmitHandler(form, {
    async onValid({ phone, ...changes }) {
      await updateMe.mutateAsync({ ...changes, phone: phone === '' ? null : phone });
      completeForm(t('profile.edit.saved'));
    },
    onError: showError,
  });

  return (
    <FormScreen
      title={t('profile.edit.title')}
      control={control}
      submitLabel={t('profile.edit.save')}
      onSubmit={saveProfile}
    >
      <Controller
        control={control}
        name="avatarId"
        render={({ field }) => (
          <AvatarPicker avatarIds={ADULT_AVATAR_IDS} value={field.value} onChange={field.onChange} />
        )}
      />
      <FieldCard>
        <NameField control={control} name="displayName" onSubmitEditing={() => form.setFocus('phone')} />
        <FormTextField
          control={control}
          name="phone"
          label={t('profile.edit.phone')}
          hint={t('profile.edit.phoneHint')}
          errorMessage={formState.errors.phone && t('profile.edit.phoneInvalid')}
          icon="phone-outline"
          inputMode="tel"
          autoComplete="tel"
          returnKeyType="done"
          onSubmitEditing={saveProfile}
        />
      </FieldCard>
    </FormScreen>
  );
}
