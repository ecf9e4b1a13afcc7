import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { FormErrorBanner } from '@/components/forms/FormErrorBanner';
import { FormHeading } from '@/components/forms/FormHeading';
import { useShowFormError } from '@/components/forms/useShowFormError';
import { useSubmitHandler } from '@/components/forms/useSubmitHandler';
import { spacing } from '@/constants/theme';
import { createCurrentPasswordSchema, createEmailSchema } from '@/helpers/auth/fieldSchemas';
import { useLogIn } from '@/hooks/apis/auth/useLogIn';
import { useSendEmailCode } from '@/hooks/apis/auth/useSendEmailCode';
import { useIsOnline } from '@/hooks/useIsOnline';
import { Button } from '@/shared/components/Button';
import { Divider } from '@/shared/components/Divider';
import { Text } from '@/shared/components/Text';

import { ConnectionBanner } from './ConnectionBanner';
import { EmailField, PasswordField } from './CredentialFields';
import { SkylineScreen } from './SkylineScreen';

export function SignInForm(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const logIn = useLogIn();
  const sendEmailCode = useSendEmailCode();
  const emailSchema = createEmailSchema(t);
  const form = useForm({
    resolver: zodResolver(z.object({ email: emailSchema, password: createCurrentPasswordSchema(t) })),
    defaultValues: { email: '', password: '' },
  });
  const showError = useShowFormError(form);

  const submitPassword = useSubmitHandler(form, {
    onValid: (credentials) => logIn.mutateAsync(credentials),
    onError: showError,
  });

  const requestCode = async (): Promise<void> => {
    form.clearErrors();
    if (await form.trigger('email', { shouldFocus: true })) {
      sendEmailCode.mutate(emailSchema.parse(form.getValues('email')), {
        onSuccess: (sentCode) => navigation.navigate('SignInCode', sentCode),
        onError: showError,
      });
    }
  };

  return (
    <SkylineScreen>
      <FormHeading title={t('auth.signIn.title')} />
      <ConnectionBanner />
      <EmailField control={form.control} name="email" onSubmitEditing={() => form.setFocus('password')} />
      <View>
        <PasswordField control={form.control} name="password" isLast onSubmitEditing={submitPassword} />
        <Button
          variant="text"
          isCompact
          label={t('auth.signIn.forgotPassword')}
          onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
          style={styles.forgotPassword}
        />
      </View>
      <FormErrorBanner control={form.control} />
      <Button
        label={t('auth.signIn.submit')}
        isBusy={logIn.isPending}
        isDisabled={!isOnline}
        onPress={submitPassword}
      />
      <View style={styles.separator}>
        <Divider style={styles.separatorLine} />
        <Text variant="small" color="onSurfaceVariant">
          {t('auth.signIn.or')}
        </Text>
        <Divider style={styles.separatorLine} />
      </View>
      <Button
        variant="tonal"
        icon="email-fast-outline"
        label={t('auth.signIn.sendCode')}
        isBusy={sendEmailCode.isPending}
        isDisabled={!isOnline}
        onPress={requestCode}
      />
      <Button
        variant="text"
        label={t('auth.signIn.signUp')}
        onPress={() => navigation.navigate('SignUp', { email: form.getValues('email') })}
      />
    </SkylineScreen>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginBottom: -spacing.sm, paddingHorizontal: 0 },
  separator: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  separatorLine: { flex: 1 },
});
