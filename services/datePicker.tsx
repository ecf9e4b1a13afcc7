import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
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

/** Opens the dialog once. The library's component resets the selection to `value` whenever a callback changes. */
function AndroidDateDialog({ value, maximumDate, onChange, onClose }: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      startOnYearSelection: true,
      value: toLocalDate(value),
      maximumDate: toLocalDate(maximumDate),
      onValueChange: (_event, date) => {
        onClose();
        onChange(toCalendarDate(date));
      },
      onDismiss: onClose,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

function IosDateWheels({ value, maximumDate, language, onChange }: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display="spinner"
      locale={language}
      value={toLocalDate(value)}
      maximumDate={toLocalDate(maximumDate)}
      onValueChange={(_event, date) => onChange(toCalendarDate(date))}
    />
  );
}

/** Android shows a dialog that reports one date and closes. iOS shows inline wheels that report every change. */
export const DeviceDatePicker = Platform.OS === 'android' ? AndroidDateDialog : IosDateWheels;
