import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, typography } from '@/constants/theme';
import { extractInviteCode } from '@/helpers/family/codes';
import { createJoinSchema } from '@/helpers/family/formSchemas';
import { useAcceptInvite } from '@/hooks/apis/invites/useAcceptInvite';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { toApiError } from '@/services/api/apiError';
import { playHaptic } from '@/services/haptics';
import { Card } from '@/shared/components/Card';
import { Skyline } from '@/shared/components/Illustration';
import { Note } from '@/shared/components/Note';
import { Text } from '@/shared/components/Text';
import { TextField } from '@/shared/components/TextField';
import { showToast } from '@/shared/components/Toast';

import { FormScreen } from './FormScreen';

const CODE_FIELD_ERROR_CODES = ['invite_not_found', 'invite_expired'];

export function JoinFamilyForm(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const acceptance = useAcceptInvite();
  const form = useForm({ resolver: zodResolver(createJoinSchema(t)), defaultValues: { code: '' } });

  function joinFamily({ code }: { code: string }): void {
    acceptance.mutate(code, {
      onSuccess: () => {
        playHaptic('success');
        showToast({ message: t('family.join.done') });
        navigation.goBack();
      },
      onError: (error) => {
        playHaptic('error');
        if (CODE_FIELD_ERROR_CODES.includes(toApiError(error).code)) {
          form.setError('code', { message: getErrorMessage(error) });
          acceptance.reset();
        }
      },
    });
  }

  const submit = (): void => void form.handleSubmit(joinFamily, () => playHaptic('error'))();

  return (
    <FormScreen
      title={t('family.join.title')}
      submitLabel={t('family.join.action')}
      onSubmit={submit}
      isSubmitting={acceptance.isPending}
      error={acceptance.error}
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
                editable={!acceptance.isPending}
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
