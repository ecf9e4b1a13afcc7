import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PlanDateSheet } from '@/components/plan/PlanDateSheet';
import { radii, spacing } from '@/constants/theme';
import { addCalendarDays } from '@/helpers/dates/venueTime';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useFormatters } from '@/hooks/useFormatters';
import { playHaptic } from '@/services/haptics';
import { IconButton } from '@/shared/components/IconButton';
import { PressableScale } from '@/shared/components/PressableScale';
import { Text } from '@/shared/components/Text';

const DAY_COUNT = 14;

/** A date at most this far ahead is visible without scrolling when the strip starts today. */
const VISIBLE_DAYS_AHEAD = 2;

interface DateStripProps {
  date: string;
  today: string;
  /** The date that the strip opens at. */
  anchorDate: string;
  onSelectDate: (date: string) => void;
  onSelectAnchorDate: (date: string) => void;
}

export function DateStrip({ date, today, anchorDate, onSelectDate, onSelectAnchorDate }: DateStripProps): ReactElement {
  const { t } = useTranslation();
  const { colors, shadows } = useAppTheme();
  const { formatDate } = useFormatters();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const isNearToday = anchorDate <= addCalendarDays(today, VISIBLE_DAYS_AHEAD);
  const firstDate = isNearToday ? today : addCalendarDays(anchorDate, -1);

  function renderDay(day: string): ReactElement {
    const isSelected = day === date;
    return (
      <PressableScale
        key={day}
        role="radio"
        aria-checked={isSelected}
        aria-label={formatDate(day, 'long')}
        onPress={() => {
          playHaptic('selection');
          onSelectDate(day);
        }}
        style={[styles.day, { backgroundColor: isSelected ? colors.primary : colors.surface, boxShadow: shadows.card }]}
      >
        <Text variant="caption" color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}>
          {day === today ? t('common.today') : formatDate(day, 'weekdayName')}
        </Text>
        <Text variant="heading" color={isSelected ? 'onPrimary' : 'onSurface'}>
          {formatDate(day, 'dayOfMonth')}
        </Text>
      </PressableScale>
    );
  }

  return (
    <View style={styles.row}>
      <ScrollView
        key={anchorDate}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.days}
      >
        {Array.from({ length: DAY_COUNT }, (_, offset) => renderDay(addCalendarDays(firstDate, offset)))}
      </ScrollView>
      <IconButton icon="calendar-month-outline" label={t('plan.chooseDay')} onPress={() => setIsCalendarOpen(true)} />
      <PlanDateSheet
        isOpen={isCalendarOpen}
        onClose={() => setIsCalendarOpen(false)}
        date={date}
        onSelectDate={onSelectAnchorDate}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // The padding keeps the scroll view from clipping the shadows.
  strip: { marginLeft: -spacing.lg, marginVertical: -spacing.md },
  days: { gap: spacing.sm, paddingLeft: spacing.lg, paddingVertical: spacing.md },
  day: { minWidth: 53, alignItems: 'center', padding: 6, borderRadius: radii.field },
});
