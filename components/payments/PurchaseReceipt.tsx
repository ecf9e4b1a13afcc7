import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { formatCard } from '@/helpers/formatting/formatCard';
import { useGetMembers } from '@/hooks/apis/members/useGetMembers';
import { useGetPurchase } from '@/hooks/apis/purchases/useGetPurchase';
import { useFormatters } from '@/hooks/useFormatters';
import type { Purchase, PurchaseItem } from '@/services/api/generated';
import { AppBar } from '@/shared/components/AppBar';
import { Avatar } from '@/shared/components/Avatar';
import { Banner } from '@/shared/components/Banner';
import { Card } from '@/shared/components/Card';
import { Divider } from '@/shared/components/Divider';
import { IconTile } from '@/shared/components/Icon';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { QueryContent } from '@/shared/components/QueryContent';
import { Screen } from '@/shared/components/Screen';
import { Skeleton } from '@/shared/components/Skeleton';
import { Tag } from '@/shared/components/Tag';
import { Text } from '@/shared/components/Text';

import { PURCHASE_STATUS_TILES } from './purchaseStatusTiles';

function ItemLine({ item }: { item: PurchaseItem }): ReactElement {
  const { formatMoney } = useFormatters();
  return (
    <View accessible style={styles.item}>
      <View style={styles.itemName}>
        <Text>{item.name}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {`${item.qty} × ${formatMoney(item.unitPriceTRY)}`}
        </Text>
      </View>
      <Text variant="bodyStrong">{formatMoney(item.qty * item.unitPriceTRY)}</Text>
    </View>
  );
}

function ReceiptContent({ purchase }: { purchase: Purchase }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormatters();
  const payer = useGetMembers().data?.find((member) => member.id === purchase.memberId);
  const { status, declineReason, refundedAt, card, items } = purchase;
  const tile = PURCHASE_STATUS_TILES[status];

  return (
    <>
      {declineReason && (
        <Banner
          tone="error"
          title={t(`payments.declines.${declineReason}.title`)}
          message={t(`payments.declines.${declineReason}.advice`)}
        />
      )}
      {refundedAt && (
        <Banner
          icon="cash-refund"
          title={t('payments.receipt.refundedAt', { time: formatDateTime(refundedAt) })}
          message={t('payments.receipt.refundNote')}
        />
      )}
      <Card style={styles.card}>
        <View style={styles.summary}>
          <IconTile {...tile} size={56} isRound />
          <Text role="heading" variant="heading" align="center">
            {purchase.merchantPoint}
          </Text>
          <Text variant="amount" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1}>
            {formatMoney(purchase.amountTRY)}
          </Text>
          <Tag tone={tile.tone} label={t(`payments.statuses.${status}`)} />
        </View>
        {items.length > 0 && <Divider isDashed />}
        {items.map((item, index) => (
          <ItemLine key={index} item={item} />
        ))}
      </Card>
      <ListCard>
        <ListRow icon="pound" tone="primary" title={purchase.receiptNumber} subtitle={t('payments.receipt.number')} />
        <ListRow
          icon="clock-outline"
          tone="science"
          title={formatDateTime(purchase.at)}
          subtitle={t('payments.receipt.date')}
        />
        {card && (
          <ListRow
            icon="credit-card-outline"
            tone="transport"
            title={formatCard(card)}
            subtitle={t('payments.receipt.card')}
          />
        )}
        {payer && (
          <ListRow
            leading={<Avatar avatarId={payer.avatarId} />}
            title={payer.name}
            subtitle={t('payments.receipt.payer')}
          />
        )}
      </ListCard>
    </>
  );
}

export function PurchaseReceipt({ purchaseId }: { purchaseId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useGetPurchase(purchaseId);

  return (
    <Screen header={<AppBar title={t('payments.receipt.title')} />} onRefresh={query.refetch}>
      <QueryContent query={query} skeleton={<Skeleton height={320} radius={radii.card} />}>
        {(purchase) => <ReceiptContent purchase={purchase} />}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xs },
  item: { flexDirection: 'row', gap: spacing.md },
  itemName: { flex: 1 },
});
