import { startOfWeek } from 'date-fns/startOfWeek';
import { createContext, type ReactElement, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar, type CalendarProps, type DateData } from 'react-native-calendars';

import { radii, sizes, spacing } from '@/constants/theme';
import { toCalendarDate, toLocalDate } from '@/helpers/dates/calendarDate';
import { addCalendarMonths, getMonth } from '@/helpers/dates/month';
import { addCalendarDays } from '@/helpers/dates/venueTime';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useFormatters } from '@/hooks/useFormatters';
import { announceMessage } from '@/services/announcements';
import { playHaptic } from '@/services/haptics';

import { HighlightView } from './HighlightView';
import { IconButton } from './IconButton';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const MONDAY = 1;
const DAYS_PER_WEEK = 7;

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 } satisfies CalendarProps['theme'];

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

// The library memoizes its days, so they read the selection from a context instead of from props.
const CalendarContext = createContext<MonthCalendarProps | undefined>(undefined);

function getWeekStart(date: string): string {
  return toCalendarDate(startOfWeek(toLocalDate(date), { weekStartsOn: MONDAY }));
}

function CalendarDay({ date }: { date?: DateData }): ReactElement | null {
  const { formatDate } = useFormatters();
  const { colors } = useAppTheme();
  const calendar = use(CalendarContext);
  if (!date || !calendar || date.dateString < getWeekStart(calendar.minDate)) {
    return null;
  }

  const { dateString } = date;
  const isInRange = dateString >= calendar.minDate && dateString <= calendar.maxDate;
  const isAvailable = isInRange && (calendar.isDateAvailable?.(dateString) ?? true);
  const isSelected = dateString === calendar.selectedDate;
  const unselectedColor = isAvailable ? 'onSurface' : 'onSurfaceVariant';

  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      aria-label={formatDate(dateString, 'long')}
      disabled={!isAvailable}
      testID={`calendar-day-${dateString}`}
      onPress={() => {
        playHaptic('selection');
        calendar.onSelectDate(dateString);
      }}
      style={styles.day}
    >
      <HighlightView
        style={[
          styles.dayCircle,
          dateString === calendar.today && { borderWidth: 1.5, borderColor: colors.primary },
          isSelected && { backgroundColor: colors.primary },
        ]}
      >
        <Text
          variant={isAvailable ? 'bodyStrong' : 'body'}
          color={isSelected ? 'onPrimary' : unselectedColor}
          maxFontSizeMultiplier={1.3}
          style={!isAvailable && styles.unavailable}
        >
          {date.day}
        </Text>
      </HighlightView>
    </PressableScale>
  );
}

function EmptyHeader(): null {
  return null;
}

export function MonthCalendar(props: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [month, setMonth] = useState(getMonth(props.selectedDate ?? props.minDate));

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
      <View aria-hidden style={styles.weekdays}>
        {Array.from({ length: DAYS_PER_WEEK }, (_, index) => (
          <Text
            key={index}
            variant="caption"
            color="onSurfaceVariant"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.weekday}
          >
            {formatDate(addCalendarDays(getWeekStart(props.today), index), 'weekdayName')}
          </Text>
        ))}
      </View>
      <CalendarContext value={props}>
        {/* A remount per month prevents the library's English screen reader announcement. */}
        <Calendar
          key={month}
          current={`${month}-01`}
          firstDay={MONDAY}
          hideExtraDays
          customHeader={EmptyHeader}
          dayComponent={CalendarDay}
          theme={CALENDAR_THEME}
          style={styles.calendar}
        />
      </CalendarContext>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingLeft: spacing.sm },
  weekdays: { flexDirection: 'row', marginBottom: 2 },
  weekday: { flex: 1 },
  calendar: { paddingLeft: 0, paddingRight: 0 },
  day: { alignSelf: 'stretch', height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  dayCircle: { width: 38, height: 38, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  unavailable: { textDecorationLine: 'line-through' },
});
