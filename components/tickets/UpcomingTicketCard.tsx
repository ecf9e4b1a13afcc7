import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { formatTimeRange } from '@/helpers/formatting/formatTimeRange';
import type { TicketGroup } from '@/helpers/tickets/groupTickets';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useFormatters } from '@/hooks/useFormatters';
import { Button } from '@/shared/components/Button';
import { Gradient } from '@/shared/components/Gradient';
import { PressableScale } from '@/shared/components/PressableScale';
import { Tag } from '@/shared/components/Tag';
import { Text } from '@/shared/components/Text';

import { HolderAvatar } from './HolderAvatar';
import { Perforation } from './Perforation';
import { useTicketLabels } from './useTicketLabels';

interface UpcomingTicketCardProps {
  group: TicketGroup;
  isToday: boolean;
}

export function UpcomingTicketCard({ group, isToday }: UpcomingTicketCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors, shadows } = useAppTheme();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { getHolderLabel } = useTicketLabels();
  const { orderId, session, tickets } = group;
  const dateLabel = formatDate(session.date, 'long');

  return (
    <View style={[styles.card, { boxShadow: shadows.card }]}>
      <Gradient variant="primary" style={styles.header}>
        <View accessible>
          <Text variant="small" color="onPrimaryGradient">
            {isToday ? `${t('common.today')} · ${dateLabel}` : dateLabel}
          </Text>
          <Text variant="title" color="onPrimaryGradient">
            {formatTimeRange(session)}
          </Text>
        </View>
        <Tag tone="primary" icon="check-circle" label={t('tickets.worksOffline')} />
      </Gradient>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={{ backgroundColor: colors.surface }}
        contentContainerStyle={styles.holders}
      >
        {tickets.map((ticket) => (
          <PressableScale
            key={ticket.id}
            onPress={() => navigation.navigate('TicketPager', { orderId, ticketId: ticket.id })}
            style={styles.holder}
          >
            <HolderAvatar ticket={ticket} size={52} />
            <Text variant="smallStrong" numberOfLines={1} style={styles.holderName}>
              {getHolderLabel(ticket).split(' ')[0]}
            </Text>
            <Text variant="caption" color="onSurfaceVariant" numberOfLines={1}>
              {ticket.holderName === null ? t('tickets.ticket') : t(`tickets.kind.${ticket.kind}`)}
            </Text>
          </PressableScale>
        ))}
      </ScrollView>
      <Perforation />
      <View style={[styles.footer, { backgroundColor: colors.surface }]}>
        <Button
          icon="qrcode"
          label={t('tickets.showTickets', { count: tickets.length })}
          onPress={() => navigation.navigate('TicketPager', { orderId })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md, borderRadius: radii.card, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  holders: { flexGrow: 1, justifyContent: 'space-evenly', paddingTop: 14, paddingHorizontal: spacing.xs },
  holder: { alignItems: 'center', minWidth: 68, maxWidth: 110, paddingHorizontal: spacing.xs },
  holderName: { marginTop: spacing.xs },
  footer: { padding: spacing.lg, paddingTop: spacing.xs },
});
