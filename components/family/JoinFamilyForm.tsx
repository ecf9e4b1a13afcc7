import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormScreen } from '@/components/forms/FormScreen';
import { useFormExit } from '@/components/forms/useFormExit';
import { useShowFormError } from '@/components/forms/useShowFormError';
import { useSubmitHandler } from '@/components/forms/useSubmitHandler';
import { spacing, typography } from '@/constants/theme';
import { extractInviteCode } from '@/helpers/family/codes';
import { createJoinSchema } from '@/helpers/family/formSchemas';
import { useAcceptInvite } from '@/hooks/apis/invites/useAcceptInvite';
import { Card } from '@/shared/components/Card';
import { Skyline } from '@/shared/components/Illustration';
import { Note } from '@/shared/components/Note';
import { Text } from '@/shared/components/Text';
import { TextField } from '@/shared/components/TextField';

export function JoinFamilyForm(): ReactElement {
  const { t } = useTranslation();

  const acceptance = useAcceptInvite();
  const form = useForm({ resolver: zodResolver(createJoinSchema(t)), defaultValues: { code: '' } });

  // A pasted code is not worth a discard prompt.
  const { completeForm } = useFormExit(false);

  const submit = useSubmitHandler(form, {
    async onValid({ code }) {
      await acceptance.mutateAsync(code);
      completeForm(t('family.join.done'));
    },
    onError: useShowFormError(form, { invite_not_found: 'code', invite_expired: 'code' }),
  });

  return (
    <FormScreen
      title={t('family.join.title')}
      submitLabel={t('family.join.action')}
      onSubmit={submit}
      leading="close"
      control={form.control}
    >
      <Card padding={0}>
        <Skyline />
        <View style={styles.content}>
          <View style={styles.introduction}>
            <Text role="heading" variant="title">
              {t('family.join.heading')}
            </Text>
            <Text color="onSurfaceVariant">{t('family.join.message')}</Text>
          </View>
          <Controller
            control={form.control}
            name="code"
            render={({ field: { ref, value, onChange }, fieldState }) => (
              <TextField
                ref={ref}
                label={t('family.invite.title')}
                icon="key-outline"
                value={value}
                onChangeText={(text) => onChange(extractInviteCode(text))}
                errorMessage={fieldState.error?.message}

                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                returnKeyType="join"
                onSubmitEditing={submit}
                style={styles.code}
              />
            )}
          />
        </View>
      </Card>
      <Note text={t('family.join.note')} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg },
  introduction: { gap: spacing.xs },
  code: { fontFamily: typography.title.fontFamily, fontSize: typography.heading.fontSize, letterSpacing: 3 },
});
