import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { isCalendarDate } from '@/helpers/dates/calendarDate';
import { maskTypedDate, parseTypedDate, toTypedDate } from '@/helpers/dates/typedDate';
import { toVenueDate } from '@/helpers/dates/venueTime';
import { useLanguage } from '@/hooks/useLanguage';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface DateFieldProps extends Pick<TextFieldProps, 'label' | 'hint' | 'onBlur' | 'ref'> {
  /** `YYYY-MM-DD` once the input is a date that exists, and the typed text until then. Check it with `isCalendarDate`. */
  value: string;
  onChange: (value: string) => void;
  error?: string;
}

/** A birth date, typed as `DD.MM.YYYY` or chosen in the system's date picker. */
export function DateField({ value, onChange, error, ...props }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const language = useLanguage();
  const today = toVenueDate(useNow());
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleChangeText(text: string): void {
    const maskedText = maskTypedDate(text);
    onChange(parseTypedDate(maskedText) ?? maskedText);
  }

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <View>
      <TextField
        value={toTypedDate(value)}
        onChangeText={handleChangeText}
        onFocus={() => setIsPickerOpen(false)}
        errorMessage={error}
        placeholder={t('common.dateField.placeholder')}
        icon="cake-variant-outline"
        keyboardType="number-pad"
        returnKeyType="done"
        autoComplete="off"
        trailing={
          <IconButton
            variant="plain"
            icon={isPickerOpen ? 'chevron-up' : 'calendar-month-outline'}
            label={t(isPickerOpen ? 'common.dateField.closePicker' : 'common.dateField.openPicker')}
            onPress={togglePicker}
            style={styles.pickerButton}
          />
        }
        {...props}
      />
      {isPickerOpen && (
        <DatePicker
          value={isCalendarDate(value) ? value : today}
          maximumDate={today}
          language={language}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pickerButton: { marginRight: -spacing.sm },
});
