import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Tone } from '@/constants/theme';
import { toVenueDate } from '@/helpers/dates/venueTime';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useFormatters } from '@/hooks/useFormatters';
import type { Notification, NotificationKind } from '@/services/api/generated';
import { IconTile, type IconName } from '@/shared/components/Icon';
import { PressableScale } from '@/shared/components/PressableScale';
import { Text } from '@/shared/components/Text';

const KIND_TILES: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  event: { icon: 'party-popper', tone: 'media' },
  promo: { icon: 'tag-heart-outline', tone: 'mino' },
  ticket: { icon: 'ticket-confirmation-outline', tone: 'primary' },
  reminder: { icon: 'clock-outline', tone: 'science' },
};

interface NotificationRowProps {
  notification: Notification;
  isFromToday: boolean;
  onPress: () => void;
}

export function NotificationRow({ notification, isFromToday, onPress }: NotificationRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatTime, formatDate } = useFormatters();
  const { kind, title, body, sentAt, readAt } = notification;
  const sentLabel = isFromToday ? formatTime(sentAt) : formatDate(toVenueDate(sentAt), 'short');
  const isUnread = readAt === null;

  return (
    <PressableScale
      aria-label={[isUnread && t('inbox.unread'), title, body, sentLabel].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <IconTile {...KIND_TILES[kind]} />
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text variant="bodyStrong" style={styles.texts}>
            {title}
          </Text>
          <View style={styles.status}>
            <Text variant="caption" color="onSurfaceVariant">
              {sentLabel}
            </Text>
            {isUnread && <View style={[styles.unreadDot, { backgroundColor: colors.error }]} />}
          </View>
        </View>
        {/* Only events and promotions have another screen that shows the whole text. */}
        <Text
          variant="small"
          color="onSurfaceVariant"
          numberOfLines={kind === 'event' || kind === 'promo' ? 3 : undefined}
        >
          {body}
        </Text>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 22 },
  unreadDot: { width: 8, height: 8, borderRadius: radii.pill },
});
