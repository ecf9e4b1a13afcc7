import { useNavigation } from '@react-navigation/native';
import { millisecondsInSecond } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { formatCard } from '@/helpers/formatting/formatCard';
import { useGetMe } from '@/hooks/apis/me/useGetMe';
import { useGetPaymentCode } from '@/hooks/apis/purchases/useGetPaymentCode';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFullBrightness } from '@/hooks/useFullBrightness';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNow } from '@/hooks/useNow';
import type { PayerStatus } from '@/services/api/generated';
import { Avatar } from '@/shared/components/Avatar';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Divider } from '@/shared/components/Divider';
import { Gradient } from '@/shared/components/Gradient';
import { Icon, IconTile } from '@/shared/components/Icon';
import { LoadingState } from '@/shared/components/LoadingState';
import { QrCode } from '@/shared/components/QrCode';
import { Skeleton } from '@/shared/components/Skeleton';
import { Text } from '@/shared/components/Text';

const MAX_QR_SIZE = 248;
const QR_SIZE_PER_WINDOW_HEIGHT = 0.38;

function PaymentCode({ latestPurchaseId, size }: { latestPurchaseId: string | undefined; size: number }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const now = useNow(millisecondsInSecond);
  const { data: code, dataUpdatedAt, error, isFetching, refetch } = useGetPaymentCode(latestPurchaseId);
  const isUsable =
    isOnline && code !== undefined && now.getTime() < dataUpdatedAt + code.expiresInSeconds * millisecondsInSecond;

  useFullBrightness(isOnline);

  if (isUsable) {
    return <QrCode value={code.qrPayload} size={size} label={t('payments.code.label')} />;
  }
  if (isOnline && error === null) {
    return (
      <LoadingState>
        <Skeleton width={size} height={size} />
      </LoadingState>
    );
  }
  return (
    <View style={styles.problem}>
      <IconTile icon="qrcode-remove" tone="neutral" size={64} isRound />
      <Text color="onSurfaceVariant" align="center">
        {isOnline ? getErrorMessage(error) : t('payments.offline.body')}
      </Text>
      {isOnline && (
        <Button
          variant="tonal"
          icon="refresh"
          isCompact
          label={t('ui.tryAgain')}
          isBusy={isFetching}
          onPress={() => void refetch()}
        />
      )}
    </View>
  );
}

interface PaymentCodeCardProps {
  card: NonNullable<PayerStatus['card']>;
  latestPurchaseId: string | undefined;
}

export function PaymentCodeCard({ card, latestPurchaseId }: PaymentCodeCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: user } = useGetMe();
  const qrSize = Math.min(MAX_QR_SIZE, Math.round(useWindowDimensions().height * QR_SIZE_PER_WINDOW_HEIGHT));

  return (
    <Card padding={0}>
      <Gradient variant="primary" style={styles.header}>
        <Avatar avatarId={user?.avatarId} size={34} ringColor="white" />
        <Text role="heading" variant="bodyStrong" color="onPrimaryGradient" style={styles.label}>
          {t('payments.code.title')}
        </Text>
      </Gradient>
      <View style={[styles.code, { minHeight: qrSize + 2 * spacing.sm }]}>
        <PaymentCode latestPurchaseId={latestPurchaseId} size={qrSize} />
      </View>
      <Divider />
      <View style={styles.footer}>
        <Icon name="credit-card-outline" color="primary" />
        <Text variant="smallStrong" style={styles.label}>
          {formatCard(card)}
        </Text>
        {user?.role === 'owner' ? (
          <Button
            variant="text"
            isCompact
            label={t('payments.code.changeCard')}
            onPress={() => navigation.navigate('SavedCards')}
            style={styles.changeButton}
          />
        ) : (
          <Text variant="caption" color="onSurfaceVariant">
            {t('payments.code.familyCard')}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: 14, paddingVertical: 9 },
  label: { flex: 1 },
  code: { alignItems: 'center', justifyContent: 'center', padding: spacing.sm },
  problem: { alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 48, paddingHorizontal: 14 },
  changeButton: { marginRight: -14 },
});
