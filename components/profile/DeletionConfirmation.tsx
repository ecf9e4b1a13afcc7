import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { PasswordField } from '@/components/auth/CredentialFields';
import { EmailCodeEntry } from '@/components/auth/EmailCodeEntry';
import { FieldCard } from '@/components/forms/FieldCard';
import { FormHeading } from '@/components/forms/FormHeading';
import { FormScreen } from '@/components/forms/FormScreen';
import { usePreviousStepOnBack } from '@/components/forms/usePreviousStepOnBack';
import { useShowFormError } from '@/components/forms/useShowFormError';
import { useSubmitHandler } from '@/components/forms/useSubmitHandler';
import { createCurrentPasswordSchema } from '@/helpers/auth/fieldSchemas';
import { useSendEmailCode, type SentEmailCode } from '@/hooks/apis/auth/useSendEmailCode';
import { useDeleteMe } from '@/hooks/apis/me/useDeleteMe';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { DeleteMeRequest, User } from '@/services/api/generated';
import { AppBar } from '@/shared/components/AppBar';
import { Button } from '@/shared/components/Button';
import { Note } from '@/shared/components/Note';
import { Screen } from '@/shared/components/Screen';
import { showToast } from '@/shared/components/Toast';

export function DeletionConfirmation({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const deleteMe = useDeleteMe();
  const sendEmailCode = useSendEmailCode();
  const [sentCode, setSentCode] = useState<SentEmailCode | null>(null);
  const form = useForm({
    resolver: zodResolver(z.object({ password: createCurrentPasswordSchema(t) })),
    defaultValues: { password: '' },
  });
  const showError = useShowFormError(form, { incorrect_password: 'password' });
  usePreviousStepOnBack(sentCode !== null, () => setSentCode(null));

  const deleteAccount = async (credential: DeleteMeRequest): Promise<void> => {
    await deleteMe.mutateAsync(credential);
    showToast({ message: t('profile.deletion.done') });
  };

  const submitPassword = useSubmitHandler(form, { onValid: deleteAccount, onError: showError });

  if (sentCode) {
    return (
      <Screen header={<AppBar title={t('profile.deletion.title')} />}>
        <EmailCodeEntry
          sentCode={sentCode}
          isDestructive
          submitLabel={t('profile.deletion.submit')}
          onSubmit={(code) => deleteAccount({ code })}
        />
      </Screen>
    );
  }
  return (
    <FormScreen
      title={t('profile.deletion.title')}
      control={form.control}
      isDestructive
      submitLabel={t('profile.deletion.submit')}
      onSubmit={submitPassword}
    >
      <FormHeading title={t('profile.deletion.confirmTitle')} message={t('profile.deletion.confirmBody')} />
      <FieldCard>
        <PasswordField control={form.control} name="password" isLast onSubmitEditing={Keyboard.dismiss} />
        <Button
          variant="tonal"
          icon="email-fast-outline"
          label={t('profile.deletion.useCode')}
          isBusy={sendEmailCode.isPending}
          isDisabled={!isOnline}
          onPress={() => sendEmailCode.mutate(user.email, { onSuccess: setSentCode, onError: showError })}
        />
      </FieldCard>
      <Note text={t('profile.deletion.retention')} />
    </FormScreen>
  );
}
