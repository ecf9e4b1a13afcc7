import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getZoneTone, type Tone } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { CurrencyTransaction, CurrencyTransactionType } from '@/services/api/generated';
import { Avatar } from '@/shared/components/Avatar';
import { IconTile, type IconName } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { Text } from '@/shared/components/Text';
import { toIconName } from '@/shared/components/toIconName';

const TYPE_TILES: Record<CurrencyTransactionType, { icon: IconName; tone: Tone }> = {
  earn: { icon: 'account-hard-hat-outline', tone: 'success' },
  spend: { icon: 'shopping-outline', tone: 'food' },
  entry_grant: { icon: 'gift-outline', tone: 'mino' },
  transfer_in: { icon: 'swap-horizontal', tone: 'primary' },
  transfer_out: { icon: 'swap-horizontal', tone: 'primary' },
};

function TransactionImage({
  transaction: { type, activity, counterpart },
}: {
  transaction: CurrencyTransaction;
}): ReactElement {
  if (counterpart) {
    return <Avatar avatarId={counterpart.avatarId} />;
  }
  if (activity) {
    return <IconTile icon={toIconName(activity.icon)} tone={getZoneTone(activity.zoneId)} />;
  }
  return <IconTile {...TYPE_TILES[type]} />;
}

export function TransactionRow({ transaction }: { transaction: CurrencyTransaction }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber, localize } = useFormatters();
  const { type, amount, activity, counterpart, at } = transaction;
  const isCredit = amount > 0;
  const signedAmount = `${isCredit ? '+' : '−'}${formatNumber(Math.abs(amount))}`;

  function getTitle(): string {
    if (counterpart) {
      return t(isCredit ? 'wallets.history.from' : 'wallets.history.to', { name: counterpart.name });
    }
    return activity ? localize(activity.name) : t(`wallets.history.types.${type}`);
  }

  return (
    <View accessible>
      <ListRow
        aria-label={`${getTitle()}, ${t('ui.minoAmount', { amount: signedAmount })}, ${formatDateTime(at)}`}
        leading={<TransactionImage transaction={transaction} />}
        title={getTitle()}
        subtitle={formatDateTime(at)}
        trailing={
          <Text variant="heading" color={isCredit ? 'success' : 'onSurface'}>
            {signedAmount}
          </Text>
        }
      />
    </View>
  );
}
