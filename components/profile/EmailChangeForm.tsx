import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EmailField, PasswordField } from '@/components/auth/CredentialFields';
import { EmailCodeEntry } from '@/components/auth/EmailCodeEntry';
import { FieldCard } from '@/components/forms/FieldCard';
import { FormHeading } from '@/components/forms/FormHeading';
import { FormScreen } from '@/components/forms/FormScreen';
import { useFormExit } from '@/components/forms/useFormExit';
import { usePreviousStepOnBack } from '@/components/forms/usePreviousStepOnBack';
import { useShowFormError } from '@/components/forms/useShowFormError';
import { useSubmitHandler } from '@/components/forms/useSubmitHandler';
import { createCurrentPasswordSchema, createEmailSchema } from '@/helpers/auth/fieldSchemas';
import { useSendEmailCode, type SentEmailCode } from '@/hooks/apis/auth/useSendEmailCode';
import { useChangeEmail } from '@/hooks/apis/me/useChangeEmail';
import { toApiError } from '@/services/api/apiError';
import type { User } from '@/services/api/generated';
import { playHaptic } from '@/services/haptics';
import { AppBar } from '@/shared/components/AppBar';
import { Note } from '@/shared/components/Note';
import { Screen } from '@/shared/components/Screen';
import { showToast } from '@/shared/components/Toast';

const FIELDS_BY_ERROR_CODE = { incorrect_password: 'password', email_taken: 'email' } as const;

export function EmailChangeForm({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sendEmailCode = useSendEmailCode();
  const changeEmail = useChangeEmail();
  const [sentCode, setSentCode] = useState<SentEmailCode | null>(null);
  const newEmailSchema = createEmailSchema(t).refine(
    (email) => email !== user.email,
    t('profile.changeEmail.unchanged'),
  );
  const form = useForm({
    resolver: zodResolver(z.object({ email: newEmailSchema, password: createCurrentPasswordSchema(t) })),
    defaultValues: { email: '', password: '' },
  });
  const showError = useShowFormError(form, FIELDS_BY_ERROR_CODE);
  const { leaveForm } = useFormExit(form.formState.isDirty && sentCode === null);
  usePreviousStepOnBack(sentCode !== null, () => setSentCode(null));

  const requestCode = useSubmitHandler(form, {
    onValid: async ({ email }) => setSentCode(await sendEmailCode.mutateAsync(email)),
    onError: showError,
  });

  const submitCode = async (email: string, code: string): Promise<void> => {
    try {
      await changeEmail.mutateAsync({ email, code, password: form.getValues('password') });
      playHaptic('success');
      showToast({ message: t('profile.changeEmail.done') });
      leaveForm(() => navigation.dispatch(StackActions.popToTop()));
    } catch (error) {
      if (!(toApiError(error).code in FIELDS_BY_ERROR_CODE)) {
        throw error;
      }
      setSentCode(null);
      showError(error);
    }
  };

  if (sentCode) {
    return (
      <Screen header={<AppBar title={t('profile.changeEmail.title')} />}>
        <EmailCodeEntry
          sentCode={sentCode}
          submitLabel={t('profile.changeEmail.title')}
          onSubmit={(code) => submitCode(sentCode.email, code)}
        />
      </Screen>
    );
  }
  return (
    <FormScreen
      title={t('profile.changeEmail.title')}
      control={form.control}
      submitLabel={t('profile.changeEmail.sendCode')}
      onSubmit={requestCode}
    >
      <FormHeading title={t('profile.changeEmail.heading')} message={t('profile.changeEmail.body')} />
      <FieldCard>
        <EmailField
          control={form.control}
          name="email"
          label={t('profile.changeEmail.newEmail')}
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField control={form.control} name="password" isLast onSubmitEditing={requestCode} />
      </FieldCard>
      <Note icon="email-outline" text={t('profile.changeEmail.current', { email: user.email })} />
    </FormScreen>
  );
}
