import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormErrorBanner } from '@/components/forms/FormErrorBanner';
import { FormHeading } from '@/components/forms/FormHeading';
import { usePreviousStepOnBack } from '@/components/forms/usePreviousStepOnBack';
import { useShowFormError } from '@/components/forms/useShowFormError';
import { useSubmitHandler } from '@/components/forms/useSubmitHandler';
import { createEmailSchema, createNewPasswordSchema } from '@/helpers/auth/fieldSchemas';
import { useCheckPassword } from '@/hooks/apis/auth/useCheckPassword';
import { useResetPassword } from '@/hooks/apis/auth/useResetPassword';
import { useSendEmailCode, type SentEmailCode } from '@/hooks/apis/auth/useSendEmailCode';
import { useIsOnline } from '@/hooks/useIsOnline';
import { AppBar } from '@/shared/components/AppBar';
import { Button } from '@/shared/components/Button';
import { Screen } from '@/shared/components/Screen';
import { showToast } from '@/shared/components/Toast';

import { ConnectionBanner } from './ConnectionBanner';
import { EmailField, PasswordField } from './CredentialFields';
import { EmailCodeEntry } from './EmailCodeEntry';
import { SkylineScreen } from './SkylineScreen';
import { useContinueToSignUp } from './useContinueToSignUp';

export function PasswordReset({ initialEmail = '' }: { initialEmail?: string }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const checkPassword = useCheckPassword();
  const sendEmailCode = useSendEmailCode();
  const resetPassword = useResetPassword();
  const continueToSignUp = useContinueToSignUp();
  const [sentCode, setSentCode] = useState<SentEmailCode | null>(null);
  const form = useForm({
    resolver: zodResolver(z.object({ email: createEmailSchema(t), password: createNewPasswordSchema(t) })),
    defaultValues: { email: initialEmail, password: '' },
  });
  const { isSubmitting } = form.formState;
  const showError = useShowFormError(form, { password_too_common: 'password' });
  usePreviousStepOnBack(sentCode !== null, () => setSentCode(null));

  const requestCode = useSubmitHandler(form, {
    async onValid({ email, password }) {
      await checkPassword.mutateAsync(password);
      setSentCode(await sendEmailCode.mutateAsync(email));
    },
    onError: showError,
  });

  const submitCode = async (email: string, code: string): Promise<void> => {
    try {
      await resetPassword.mutateAsync({ email, code, password: form.getValues('password') });
      showToast({ message: t('auth.reset.done') });
    } catch (error) {
      continueToSignUp(error, email, code);
    }
  };

  if (sentCode) {
    return (
      <Screen header={<AppBar title={t('auth.reset.title')} />}>
        <EmailCodeEntry
          sentCode={sentCode}
          submitLabel={t('auth.reset.submit')}
          onSubmit={(code) => submitCode(sentCode.email, code)}
        />
      </Screen>
    );
  }
  return (
    <SkylineScreen>
      <FormHeading title={t('auth.reset.title')} message={t('auth.reset.body')} />
      <ConnectionBanner />
      <EmailField control={form.control} name="email" onSubmitEditing={() => form.setFocus('password')} />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.fields.newPassword')}
        isNew
        isLast
        onSubmitEditing={requestCode}
      />
      <FormErrorBanner control={form.control} />
      <Button label={t('auth.signIn.sendCode')} isBusy={isSubmitting} isDisabled={!isOnline} onPress={requestCode} />
    </SkylineScreen>
  );
}
