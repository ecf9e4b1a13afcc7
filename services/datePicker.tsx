import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { toCalendarDate, toLocalDate } from '@/helpers/dates/calendarDate';
import type { Language } from '@/locales';

/** Dates are `YYYY-MM-DD`. The picker is open while it is mounted. */
export interface DatePickerProps {
  value: string;
  maximumDate: string;
  language: Language;
  onChange: (date: string) => void;
  onClose: () => void;
}

/** Android shows a dialog that reports one date and closes. iOS shows inline wheels that report every change. */
export function DeviceDatePicker({ value, maximumDate, language, onChange, onClose }: DatePickerProps): ReactElement {
  const isDialog = Platform.OS === 'android';

  return (
    <DateTimePicker
      mode="date"
      display={isDialog ? 'default' : 'spinner'}
      startOnYearSelection
      locale={language}
      value={toLocalDate(value)}
      maximumDate={toLocalDate(maximumDate)}
      onValueChange={(_event, date) => {
        if (isDialog) {
          onClose();
        }
        onChange(toCalendarDate(date));
      }}
      onDismiss={onClose}
    />
  );
}
