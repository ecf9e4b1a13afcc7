import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import type { ChildWithBalance } from '@/helpers/wallets/childWithBalance';
import { useCountingValue } from '@/hooks/useCountingValue';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSyncTimeLabel } from '@/hooks/useSyncTimeLabel';
import { Avatar } from '@/shared/components/Avatar';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Gradient } from '@/shared/components/Gradient';
import { Illustration } from '@/shared/components/Illustration';
import { Text } from '@/shared/components/Text';

interface BalanceCardProps {
  child: ChildWithBalance;
  /** Epoch milliseconds. */
  syncedAt: number;
  /** Omitted when there is no other child to transfer to. */
  onTransfer?: () => void;
}

export function BalanceCard({ child, syncedAt, onTransfer }: BalanceCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isOnline = useIsOnline();
  const isNarrow = useIsNarrowLayout();
  const shownBalance = useCountingValue(child.balance);
  const syncLabel = useSyncTimeLabel(syncedAt);

  return (
    <Card padding={0}>
      <Gradient variant="mino" style={styles.content}>
        {onTransfer && <Illustration name="mino-coin" width={isNarrow ? '32%' : '42%'} style={styles.largeCoin} />}
        {!onTransfer && !isNarrow && <Illustration name="mino-coin" width="26%" style={styles.largeCoin} />}
        {onTransfer && !isNarrow && <Illustration name="mino-coin" width={30} style={styles.smallCoin} />}
        <View
          accessible
          role="group"
          aria-label={`${t('wallets.balance', { amount: formatNumber(child.balance) })}, ${syncLabel}`}
          style={styles.summary}
        >
          <Avatar avatarId={child.avatarId} size={isNarrow ? 48 : 60} ringColor="white" />
          <View style={styles.texts}>
            <View style={styles.balance}>
              <Text variant="amount" color="onMino" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.2}>
                {formatNumber(shownBalance)}
              </Text>
              <Text variant="bodyStrong" color="onMino">
                {t('wallets.unit')}
              </Text>
            </View>
            <Text variant="caption" color="onMino">
              {syncLabel}
            </Text>
          </View>
        </View>
        {onTransfer && (
          <Button
            variant="onMino"
            icon="swap-horizontal"
            isCompact
            label={t('wallets.transferAction')}
            isDisabled={!isOnline}
            onPress={onTransfer}
            style={styles.action}
          />
        )}
      </Gradient>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  largeCoin: { position: 'absolute', right: -30, bottom: -36, transform: [{ rotate: '14deg' }] },
  smallCoin: { position: 'absolute', top: spacing.sm, right: spacing.md, transform: [{ rotate: '-16deg' }] },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  balance: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  action: { alignSelf: 'flex-start', minWidth: '54%' },
});
