import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { Controller, useFormState, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { FormErrorBanner } from '@/components/forms/FormErrorBanner';
import { FormHeading } from '@/components/forms/FormHeading';
import { useShowFormError } from '@/components/forms/useShowFormError';
import { useSubmitHandler } from '@/components/forms/useSubmitHandler';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { AvatarStack } from '@/shared/components/Avatar';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { FieldError } from '@/shared/components/Field';
import { ListCard } from '@/shared/components/ListCard';
import { OfflineBanner } from '@/shared/components/OfflineBanner';
import { CheckboxRow, SwitchRow } from '@/shared/components/SelectionRows';
import { Text } from '@/shared/components/Text';

import { SignUpStepScreen } from './SignUpStepScreen';
import type { ConsentValues } from './useSignUpFlow';

const OPTIONAL_CONSENTS = [
  { name: 'serviceAlerts', icon: 'bell-ring-outline', tone: 'food', needsPermission: true },
  { name: 'marketingConsent', icon: 'tag-heart-outline', tone: 'media', needsPermission: true },
  { name: 'trackingConsent', icon: 'chart-box-outline', tone: 'science', needsPermission: false },
] as const;

interface ConsentStepProps {
  form: UseFormReturn<ConsentValues>;
  /** A rejection is shown here. */
  onAccepted: () => Promise<void>;
}

export function ConsentStep({ form, onAccepted }: ConsentStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const notificationPermission = useNotificationPermission();
  const { control } = form;
  const { isSubmitting, errors } = useFormState({ control });
  const scrollRef = useRef<ScrollView>(null);

  const submit = useSubmitHandler(form, {
    onValid: onAccepted,
    onError: useShowFormError(form),
    // On a small screen the terms are below the visible area.
    onInvalid: () => scrollRef.current?.scrollToEnd(),
  });

  return (
    <SignUpStepScreen
      stepName="consent"
      scrollRef={scrollRef}
      footer={
        <>
          <FormErrorBanner control={control} />
          <Button label={t('auth.signUp.continue')} isBusy={isSubmitting} isDisabled={!isOnline} onPress={submit} />
        </>
      }
    >
      <FormHeading title={t('auth.consent.title')} message={t('auth.consent.body')} />
      <OfflineBanner />
      <ListCard>
        {OPTIONAL_CONSENTS.map(({ name, icon, tone, needsPermission }) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field }) => (
              <SwitchRow
                icon={icon}
                tone={tone}
                title={t(`auth.consent.${name}.title`)}
                subtitle={t(`auth.consent.${name}.body`)}
                isChecked={field.value}
                onChange={(isChecked) => {
                  field.onChange(isChecked);
                  if (isChecked && needsPermission) {
                    void notificationPermission.request();
                  }
                }}
              />
            )}
          />
        ))}
      </ListCard>
      <View style={styles.childrenNote}>
        <AvatarStack avatarIds={['child-1', 'child-2']} size={44} />
        <Text variant="small" color="onSurfaceVariant" style={styles.childrenNoteText}>
          {t('auth.consent.children')}
        </Text>
      </View>
      <Card padding={0} style={styles.termsCard}>
        <Controller
          control={control}
          name="termsAccepted"
          rules={{ required: t('auth.validation.termsRequired') }}
          render={({ field }) => (
            <CheckboxRow
              title={t('auth.consent.terms.title')}
              subtitle={t('auth.consent.terms.body')}
              isChecked={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <FieldError message={errors.termsAccepted?.message} />
        <View style={styles.documentLinks}>
          {(['terms', 'privacy'] as const).map((documentId) => (
            <Button
              key={documentId}
              variant="tonal"
              isCompact
              label={t(`auth.legal.${documentId}`)}
              onPress={() => navigation.navigate('LegalDocument', { documentId })}
              style={styles.documentLink}
            />
          ))}
        </View>
      </Card>
    </SignUpStepScreen>
  );
}

const styles = StyleSheet.create({
  termsCard: { gap: spacing.sm, paddingHorizontal: 14, paddingTop: spacing.xs, paddingBottom: 14 },
  documentLinks: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  documentLink: { flexGrow: 1 },
  childrenNote: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.xs },
  childrenNoteText: { flex: 1 },
});
