import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { addCalendarDays } from '@/helpers/dates/venueTime';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormatters } from '@/hooks/useFormatters';
import { Banner } from '@/shared/components/Banner';
import { Card } from '@/shared/components/Card';
import { LoadingState } from '@/shared/components/LoadingState';
import { MonthCalendar } from '@/shared/components/MonthCalendar';
import { Note } from '@/shared/components/Note';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { Skeleton } from '@/shared/components/Skeleton';

import { SessionSlots } from './SessionSlots';
import type { VisitSelection } from './useVisitSelection';

const BOOKING_HORIZON_DAYS = 365;
const SLOT_HEIGHT = 84;

function SessionSection({ visit }: { visit: VisitSelection }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { availabilityQuery, sessionsQuery } = visit;
  const failedQuery = [availabilityQuery, sessionsQuery].find((query) => query.isLoadingError);

  if (failedQuery) {
    return (
      <Banner
        tone="error"
        message={getErrorMessage(failedQuery.error)}
        action={{ label: t('ui.tryAgain'), onPress: failedQuery.refetch, isBusy: failedQuery.isFetching }}
      />
    );
  }
  if (sessionsQuery.data) {
    return (
      <SessionSlots
        sessions={sessionsQuery.data.items}
        selectedSessionId={visit.session?.id}
        onSelect={visit.selectSession}
      />
    );
  }
  if (availabilityQuery.data && !visit.date) {
    return <Note icon="calendar-remove-outline" text={t('shop.session.noneThisMonth')} />;
  }
  return (
    <View style={styles.placeholder}>
      <LoadingState>
        <Skeleton height={SLOT_HEIGHT} radius={radii.card} />
      </LoadingState>
    </View>
  );
}

export function VisitPicker({ visit }: { visit: VisitSelection }): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();

  return (
    <>
      <Card padding={spacing.sm}>
        <MonthCalendar
          today={visit.today}
          minDate={visit.today}
          maxDate={addCalendarDays(visit.today, BOOKING_HORIZON_DAYS)}
          selectedDate={visit.date}
          isDateAvailable={(date) => !visit.availabilityQuery.data || visit.availableDates.includes(date)}
          onSelectDate={visit.selectDate}
          onMonthChange={visit.showMonth}
        />
      </Card>
      <SectionHeader title={t('shop.session.title')} caption={visit.date && formatDay(visit.date)} />
      <SessionSection visit={visit} />
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: { minHeight: SLOT_HEIGHT },
});
