import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import type { Purchase } from '@/services/api/generated';
import { IconTile } from '@/shared/components/Icon';
import { PressableScale } from '@/shared/components/PressableScale';
import { Text } from '@/shared/components/Text';

import { PURCHASE_STATUS_TILES } from './purchaseStatusTiles';

export function PurchaseRow({ purchase }: { purchase: Purchase }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatTime } = useFormatters();
  const { id, status, declineReason, merchantPoint, amountTRY, at } = purchase;
  const isNarrow = useIsNarrowLayout();
  const tile = PURCHASE_STATUS_TILES[status];
  const declineTitle = declineReason && t(`payments.declines.${declineReason}.title`);
  const isCounted = status === 'captured' || status === 'authorized';

  return (
    <PressableScale onPress={() => navigation.navigate('PurchaseReceipt', { purchaseId: id })} style={styles.row}>
      {!isNarrow && <IconTile {...tile} />}
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text variant="bodyStrong" style={styles.label}>
            {merchantPoint}
          </Text>
          <Text
            variant="bodyStrong"
            color={isCounted ? 'onSurface' : 'onSurfaceVariant'}
            style={!isCounted && styles.struck}
          >
            {formatMoney(amountTRY)}
          </Text>
        </View>
        <View style={styles.line}>
          <Text variant="small" color="onSurfaceVariant" style={styles.details}>
            {formatTime(at)}
            {declineTitle && !isNarrow && ` · ${declineTitle}`}
          </Text>
          <Text variant="captionStrong" tone={status === 'captured' ? 'primary' : tile.tone}>
            {t(status === 'captured' ? 'payments.receipt.title' : `payments.statuses.${status}`)}
          </Text>
        </View>
        {declineTitle && isNarrow && (
          <Text variant="small" color="onSurfaceVariant">
            {declineTitle}
          </Text>
        )}
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  texts: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  // The value moves under the label only when it would leave the label less than this width.
  label: { flexGrow: 1, flexBasis: 110 },
  details: { flexGrow: 1, flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
});
