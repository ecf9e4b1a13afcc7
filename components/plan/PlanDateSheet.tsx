import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PLAN_RANGE_DAYS } from '@/constants/plan';
import { addCalendarDays, toVenueDate } from '@/helpers/dates/venueTime';
import { useNow } from '@/hooks/useNow';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { MonthCalendar } from '@/shared/components/MonthCalendar';

interface PlanDateSheetProps {
  isOpen: boolean;
  onClose: () => void;
  date: string;
  onSelectDate: (date: string) => void;
  allowsPastDates?: boolean;
}

export function PlanDateSheet({
  isOpen,
  onClose,
  date,
  onSelectDate,
  allowsPastDates = false,
}: PlanDateSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = toVenueDate(useNow());

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={t('plan.chooseDay')}>
      <MonthCalendar
        selectedDate={date}
        today={today}
        minDate={allowsPastDates ? addCalendarDays(today, -PLAN_RANGE_DAYS) : today}
        maxDate={addCalendarDays(today, PLAN_RANGE_DAYS)}
        onSelectDate={(selectedDate) => {
          onClose();
          onSelectDate(selectedDate);
        }}
      />
    </BottomSheet>
  );
}
