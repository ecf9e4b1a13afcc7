import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useSendEmailCode, type SentEmailCode } from '@/hooks/apis/auth/useSendEmailCode';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import { toApiError } from '@/services/api/apiError';
import { playHaptic } from '@/services/haptics';
import { Appear } from '@/shared/components/Appear';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { CODE_LENGTH, CodeInput } from '@/shared/components/CodeInput';
import { Illustration } from '@/shared/components/Illustration';
import { OfflineBanner } from '@/shared/components/OfflineBanner';
import { Text } from '@/shared/components/Text';
import { showToast } from '@/shared/components/Toast';

import { ResendCodeButton } from './ResendCodeButton';

interface EmailCodeEntryProps {
  sentCode: SentEmailCode;
  submitLabel: string;
  /** A rejection is shown here. */
  onSubmit: (code: string) => Promise<unknown>;
  /** Waits for the button, where the sixth digit otherwise submits. */
  isDestructive?: boolean;
}

export function isCodeRejection(error: unknown): boolean {
  const { code } = toApiError(error);
  return code === 'email_code_incorrect' || code === 'email_code_expired';
}

export function EmailCodeEntry({
  sentCode,
  submitLabel,
  onSubmit,
  isDestructive = false,
}: EmailCodeEntryProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const [code, setCode] = useState('');
  const resend = useSendEmailCode();
  const submission = useMutation({
    mutationFn: (submittedCode: string) => onSubmit(submittedCode),
    onError(error) {
      playHaptic('error');
      if (isCodeRejection(error)) {
        setCode('');
      }
    },
  });

  const isRejected = isCodeRejection(submission.error);
  const requestError = resend.error ?? (isRejected ? null : submission.error);
  const { resendTime } = resend.data ?? sentCode;

  useAnnouncement(`${t('auth.code.sentTo')} ${sentCode.email}`);

  const changeCode = (newCode: string): void => {
    if (!submission.isPending) {
      setCode(newCode);
      submission.reset();
    }
  };
  const submitCompleteCode = (completeCode: string): void => {
    if (isOnline && !isDestructive && !submission.isPending) {
      submission.mutate(completeCode);
    }
  };
  const resendCode = (): void => {
    changeCode('');
    resend.mutate(sentCode.email, { onSuccess: () => showToast({ message: t('auth.code.resent') }) });
  };

  return (
    <>
      <Appear effect="spring" style={styles.illustration}>
        <Illustration name="email-code" width={160} />
      </Appear>
      <View style={styles.heading}>
        <Text role="heading" variant="title" align="center">
          {t('auth.code.title')}
        </Text>
        <View accessible>
          <Text color="onSurfaceVariant" align="center">
            {t('auth.code.sentTo')}
          </Text>
          <Text variant="bodyStrong" align="center">
            {sentCode.email}
          </Text>
        </View>
      </View>
      <OfflineBanner />
      <CodeInput
        label={t('auth.code.label')}
        value={code}
        onChange={changeCode}
        onComplete={submitCompleteCode}
        errorMessage={isRejected ? getErrorMessage(submission.error) : undefined}
        autoFocus
      />
      {requestError && <Banner tone="error" message={getErrorMessage(requestError)} />}
      {(isDestructive || code.length === CODE_LENGTH) && (
        <Button
          label={submitLabel}
          variant={isDestructive ? 'danger' : 'filled'}
          isBusy={submission.isPending}
          isDisabled={!isOnline || code.length < CODE_LENGTH}
          onPress={() => submission.mutate(code)}
        />
      )}
      <ResendCodeButton key={resendTime} resendTime={resendTime} isBusy={resend.isPending} onPress={resendCode} />
    </>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center' },
  heading: { gap: spacing.sm, marginBottom: spacing.xs },
});
