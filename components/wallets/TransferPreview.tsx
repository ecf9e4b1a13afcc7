import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import type { ChildWithBalance } from '@/helpers/wallets/childWithBalance';
import { useFormatters } from '@/hooks/useFormatters';
import { Avatar } from '@/shared/components/Avatar';
import { Icon } from '@/shared/components/Icon';
import { Illustration } from '@/shared/components/Illustration';
import { Tag } from '@/shared/components/Tag';
import { Text } from '@/shared/components/Text';

export interface TransferDraft {
  source: ChildWithBalance;
  target: ChildWithBalance;
  amount: number;
}

function BalanceChange({ child, change }: { child: ChildWithBalance; change: number }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const currentBalance = t('wallets.transfer.now', { amount: formatNumber(child.balance) });
  const newBalance = t('wallets.transfer.after', { amount: formatNumber(child.balance + change) });

  return (
    <View accessible role="group" aria-label={`${child.name}, ${currentBalance}, ${newBalance}`} style={styles.child}>
      <Avatar avatarId={child.avatarId} size={76} />
      <Text variant="bodyStrong" align="center" numberOfLines={2}>
        {child.name}
      </Text>
      <Text variant="small" color="onSurfaceVariant" align="center">
        {currentBalance}
      </Text>
      <Tag tone="mino" label={newBalance} leading={<Illustration name="mino-coin" width={16} />} style={styles.tag} />
    </View>
  );
}

/** Both balances before and after the transfer. */
export function TransferPreview({ source, target, amount }: TransferDraft): ReactElement {
  return (
    <View style={styles.preview}>
      <BalanceChange child={source} change={-amount} />
      <View style={styles.direction}>
        <Illustration name="mino-coin" width={44} />
        <Icon name="arrow-right" color="primary" />
      </View>
      <BalanceChange child={target} change={amount} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', paddingVertical: spacing.sm },
  child: { flex: 1, alignItems: 'center', gap: spacing.xs },
  tag: { maxWidth: '100%', paddingLeft: spacing.xs },
  direction: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xs },
});
