import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@/constants/theme';
import { addCalendarMonths, getMonth } from '@/helpers/dates/month';
import { listMonthWeeks, listWeekDates } from '@/helpers/dates/week';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useFormatters } from '@/hooks/useFormatters';
import { announceMessage } from '@/services/announcements';
import { playHaptic } from '@/services/haptics';

import { HighlightView } from './HighlightView';
import { IconButton } from './IconButton';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

/** Every date is `YYYY-MM-DD`. */
interface MonthCalendarProps {
  selectedDate: string | undefined;
  onSelectDate: (date: string) => void;
  today: string;
  /** Weeks before this date are hidden. */
  minDate: string;
  maxDate: string;
  isDateAvailable?: (date: string) => boolean;
  /** Receives `YYYY-MM`. */
  onMonthChange?: (month: string) => void;
}

function CalendarDay({ date, calendar }: { date: string; calendar: MonthCalendarProps }): ReactElement {
  const { formatDate } = useFormatters();
  const { colors } = useAppTheme();
  const isInRange = date >= calendar.minDate && date <= calendar.maxDate;
  const isAvailable = isInRange && (calendar.isDateAvailable?.(date) ?? true);
  const isSelected = date === calendar.selectedDate;
  const unselectedColor = isAvailable ? 'onSurface' : 'onSurfaceVariant';

  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      aria-label={formatDate(date, 'long')}
      disabled={!isAvailable}
      testID={`calendar-day-${date}`}
      onPress={() => {
        playHaptic('selection');
        calendar.onSelectDate(date);
      }}
      style={styles.day}
    >
      <HighlightView
        style={[
          styles.dayCircle,
          date === calendar.today && { borderWidth: 1.5, borderColor: colors.primary },
          isSelected && { backgroundColor: colors.primary },
        ]}
      >
        <Text
          variant={isAvailable ? 'bodyStrong' : 'body'}
          color={isSelected ? 'onPrimary' : unselectedColor}
          maxFontSizeMultiplier={1.3}
          style={!isAvailable && styles.unavailable}
        >
          {Number(date.slice('YYYY-MM-'.length))}
        </Text>
      </HighlightView>
    </PressableScale>
  );
}

export function MonthCalendar(props: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [month, setMonth] = useState(getMonth(props.selectedDate ?? props.minDate));
  const weeks = listMonthWeeks(month).filter((dates) => dates.some((date) => date >= props.minDate));

  function shiftMonth(monthCount: number): void {
    const nextMonth = addCalendarMonths(month, monthCount);
    setMonth(nextMonth);
    announceMessage(formatDate(`${nextMonth}-01`, 'month'));
    props.onMonthChange?.(nextMonth);
  }

  return (
    <View>
      <View style={styles.header}>
        <Text role="heading" variant="heading" style={styles.title}>
          {formatDate(`${month}-01`, 'month')}
        </Text>
        <IconButton
          variant="plain"
          icon="chevron-left"
          label={t('ui.previousMonth')}
          isDisabled={month <= getMonth(props.minDate)}
          onPress={() => shiftMonth(-1)}
        />
        <IconButton
          variant="plain"
          icon="chevron-right"
          label={t('ui.nextMonth')}
          isDisabled={month >= getMonth(props.maxDate)}
          onPress={() => shiftMonth(1)}
        />
      </View>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {listWeekDates(props.today).map((date) => (
          <Text
            key={date}
            variant="caption"
            color="onSurfaceVariant"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.column}
          >
            {formatDate(date, 'weekdayName')}
          </Text>
        ))}
      </View>
      {weeks.map((dates) => (
        <View key={dates[0]} style={styles.week}>
          {dates.map((date) => (
            <View key={date} style={styles.column}>
              {getMonth(date) === month && <CalendarDay date={date} calendar={props} />}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingLeft: spacing.sm },
  week: { flexDirection: 'row' },
  weekdays: { marginBottom: 2 },
  column: { flex: 1 },
  day: { height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  dayCircle: { width: 38, height: 38, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  unavailable: { textDecorationLine: 'line-through' },
});
