import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { formatTimeRange } from '@/helpers/formatting/formatTimeRange';
import { useGetOrder } from '@/hooks/apis/orders/useGetOrder';
import { useGetTickets } from '@/hooks/apis/tickets/useGetTickets';
import { useFormatters } from '@/hooks/useFormatters';
import { playHaptic } from '@/services/haptics';
import { AvatarStack } from '@/shared/components/Avatar';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { Text } from '@/shared/components/Text';

import { useTicketLabels } from './useTicketLabels';

/** In points at the default text size. Below it, the details would push the buttons out of view. */
const MIN_HEIGHT_FOR_DETAILS = 700;

interface PaymentSuccessSheetProps {
  orderId: string;
  onClose: () => void;
}

export function PaymentSuccessSheet({ orderId, onClose }: PaymentSuccessSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatMoney } = useFormatters();
  const { height, fontScale } = useWindowDimensions();
  const hasRoomForDetails = height / fontScale >= MIN_HEIGHT_FOR_DETAILS;
  const { getPartyLabel } = useTicketLabels();
  const { data: order } = useGetOrder(orderId);
  const tickets = useGetTickets().data?.items.filter((ticket) => ticket.orderId === orderId) ?? [];

  useEffect(() => void playHaptic('success'), []);

  function openPlan(): void {
    onClose();
    navigation.navigate('Tabs', { screen: 'Activities', params: { segment: 'plan', date: order?.session.date } });
  }

  return (
    <BottomSheet
      isOpen
      onClose={onClose}
      illustration="payment-success"
      title={t('tickets.success.title')}
      message={t('tickets.success.body')}
    >
      {order && hasRoomForDetails && (
        <ListCard tone="neutral">
          <ListRow
            icon="calendar-heart"
            tone="media"
            title={formatDate(order.session.date, 'long')}
            subtitle={t('tickets.sessionTimes', { times: formatTimeRange(order.session) })}
          />
          {tickets.length > 0 && (
            <ListRow
              icon="account-group"
              tone="transport"
              title={getPartyLabel(tickets)}
              trailing={<AvatarStack size={30} avatarIds={tickets.map((ticket) => ticket.holderAvatarId)} />}
            />
          )}
          <ListRow
            icon="check-decagram-outline"
            tone="success"
            title={t('tickets.orders.status.paid')}
            subtitle={order.orderNumber}
            trailing={<Text variant="bodyStrong">{formatMoney(order.totalTRY)}</Text>}
          />
        </ListCard>
      )}
      <View style={styles.actions}>
        <Button icon="ticket-confirmation-outline" label={t('tickets.success.seeTickets')} onPress={onClose} />
        <Button variant="text" label={t('tickets.success.planDay')} onPress={openPlan} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs },
});
