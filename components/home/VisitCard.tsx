import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { formatTimeRange } from '@/helpers/formatting/formatTimeRange';
import type { TicketGroup } from '@/helpers/tickets/groupTickets';
import { useFormatters } from '@/hooks/useFormatters';
import { AvatarStack } from '@/shared/components/Avatar';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Gradient } from '@/shared/components/Gradient';
import { Skyline } from '@/shared/components/Illustration';
import { Text } from '@/shared/components/Text';

interface VisitCardProps {
  visit: TicketGroup;
  isToday: boolean;
  hasSkyline: boolean;
}

export function VisitCard({ visit, isToday, hasSkyline }: VisitCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useFormatters();
  const { orderId, status, session, tickets } = visit;
  const todayLabel = t(status === 'used' ? 'home.visit.checkedIn' : 'home.visit.todaysTickets');

  return (
    <Card padding={0}>
      {hasSkyline && <Skyline />}
      <Gradient variant="primary" style={styles.body}>
        <View style={styles.row}>
          <View accessible style={styles.texts}>
            <Text variant="small" color="onPrimaryGradient">
              {`${isToday ? todayLabel : formatDay(session.date)} · ${t('home.visit.people', { count: tickets.length })}`}
            </Text>
            <Text variant="title" color="onPrimaryGradient">
              {formatTimeRange(session)}
            </Text>
          </View>
          <AvatarStack
            size={36}
            ringColor="primaryGradientStart"
            avatarIds={tickets.map((ticket) => ticket.holderAvatarId)}
          />
        </View>
        <View style={styles.row}>
          <Button
            variant="onGradient"
            icon="qrcode"
            label={t('home.visit.showTickets')}
            onPress={() => navigation.navigate('TicketPager', { orderId })}
            style={styles.mainAction}
          />
          {isToday ? (
            <Button
              variant="onGradientOutlined"
              icon="credit-card-outline"
              label={t('home.visit.pay')}
              onPress={() => navigation.navigate('PayInVenue')}
              style={styles.secondaryAction}
            />
          ) : (
            <Button
              variant="onGradientOutlined"
              icon="calendar-check-outline"
              label={t('home.visit.plan')}
              onPress={() =>
                navigation.navigate('Tabs', { screen: 'Activities', params: { segment: 'plan', date: session.date } })
              }
              style={styles.secondaryAction}
            />
          )}
        </View>
      </Gradient>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: 10, padding: spacing.lg, paddingTop: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  texts: { flexGrow: 1 },
  mainAction: { flexGrow: 100, minHeight: 46 },
  secondaryAction: { flexGrow: 1, minHeight: 46 },
});
