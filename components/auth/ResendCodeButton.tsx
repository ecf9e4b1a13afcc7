import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNow } from '@/hooks/useNow';
import { Button } from '@/shared/components/Button';
import { Text } from '@/shared/components/Text';

const MILLISECONDS_PER_SECOND = 1000;

interface ResendCodeButtonProps {
  /** In epoch milliseconds. Until then a countdown replaces the button. */
  resendTime: number;
  isBusy: boolean;
  onPress: () => void;
}

export function ResendCodeButton({ resendTime, isBusy, onPress }: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const now = useNow(MILLISECONDS_PER_SECOND);
  const remainingSeconds = Math.ceil((resendTime - now.getTime()) / MILLISECONDS_PER_SECOND);

  if (remainingSeconds > 0) {
    return (
      <View style={styles.countdown}>
        <Text variant="small" color="onSurfaceVariant" align="center">
          {t('auth.code.resendCountdown', { seconds: remainingSeconds })}
        </Text>
      </View>
    );
  }
  return (
    <Button
      variant="text"
      isCompact
      label={t('auth.code.resend')}
      isBusy={isBusy}
      isDisabled={!isOnline}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  countdown: { justifyContent: 'center', minHeight: sizes.touchTarget },
});
