import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type ColorToken, radii, spacing } from '@/constants/theme';
import { formatTimeRange } from '@/helpers/formatting/formatTimeRange';
import { useAppTheme } from '@/hooks/useAppTheme';
import type { Session } from '@/services/api/generated';
import { playHaptic } from '@/services/haptics';
import { Note } from '@/shared/components/Note';
import { PressableScale } from '@/shared/components/PressableScale';
import { Text } from '@/shared/components/Text';

const LOW_SEAT_COUNT = 10;
const COLUMN_COUNT = 3;

export function isSessionAvailable(session: Session): boolean {
  return session.isOnSale && session.remainingSeatCount > 0;
}

const SLOT_COLORS = {
  available: { background: 'surface', time: 'onSurface', detail: 'onSurfaceVariant' },
  selected: { background: 'primary', time: 'onPrimary', detail: 'onPrimary' },
  unavailable: { background: 'surfaceVariant', time: 'onSurfaceVariant', detail: 'onSurfaceVariant' },
} satisfies Record<string, Record<string, ColorToken>>;

interface SessionSlotProps {
  session: Session;
  isSelected: boolean;
  isWide: boolean;
  onPress: () => void;
}

function SessionSlot({ session, isSelected, isWide, onPress }: SessionSlotProps): ReactElement {
  const { t } = useTranslation();
  const { colors, shadows } = useAppTheme();
  const isAvailable = isSessionAvailable(session);
  const slotColors = SLOT_COLORS[isSelected ? 'selected' : isAvailable ? 'available' : 'unavailable'];
  const hasFewSeats = isAvailable && !isSelected && session.remainingSeatCount <= LOW_SEAT_COUNT;
  const unavailableText = t(session.isOnSale ? 'shop.session.full' : 'shop.session.closed');
  const seatText = isAvailable ? t('shop.session.seatsLeft', { count: session.remainingSeatCount }) : unavailableText;

  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatTimeRange(session)}, ${seatText}`}
      disabled={!isAvailable}
      testID={`session-${session.id}`}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={[
        styles.slot,
        isWide && styles.wideSlot,
        { backgroundColor: colors[slotColors.background] },
        isAvailable && { boxShadow: shadows.card },
      ]}
    >
      <Text variant="heading" color={slotColors.time}>
        {session.startTime}
      </Text>
      <Text variant="small" color={slotColors.detail} align="center">
        {t('shop.session.until', { time: session.endTime })}
      </Text>
      <Text
        variant="captionStrong"
        color={hasFewSeats ? 'warning' : slotColors.detail}
        align="center"
        style={styles.seats}
      >
        {seatText}
      </Text>
    </PressableScale>
  );
}

interface SessionSlotsProps {
  sessions: Session[];
  selectedSessionId: string | undefined;
  onSelect: (sessionId: string) => void;
}

export function SessionSlots({ sessions, selectedSessionId, onSelect }: SessionSlotsProps): ReactElement {
  const { t } = useTranslation();

  if (sessions.length === 0) {
    return <Note icon="calendar-remove-outline" text={t('shop.session.none')} />;
  }
  // Two columns, where three would leave a single slot on the last row.
  const isWide = sessions.length % COLUMN_COUNT === 1;
  return (
    <View role="radiogroup" aria-label={t('shop.session.title')} style={styles.slots}>
      {sessions.map((session) => (
        <SessionSlot
          key={session.id}
          session={session}
          isSelected={session.id === selectedSessionId}
          isWide={isWide}
          onPress={() => onSelect(session.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  slots: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  slot: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: 10,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
  },
  wideSlot: { flexBasis: '45%' },
  seats: { marginTop: spacing.xs },
});
