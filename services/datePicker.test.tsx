import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DeviceDatePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: jest.fn(() => null) }));

function pickDate(localDate) {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  render(<DeviceDatePicker value="2019-03-07" maximumDate="2027-01-10" language="tr" {...handlers} />);
  DateTimePicker.mock.lastCall[0].onValueChange({}, localDate);
  return handlers;
}

it.each([0, 23])('reports the calendar date that was picked at hour %i', (hour) => {
  expect(pickDate(new Date(2020, 1, 29, hour)).onChange).toHaveBeenCalledWith('2020-02-29');
});

it("closes Android's dialog after a pick and leaves the iOS wheels open", () => {
  expect(pickDate(new Date(2020, 1, 29)).onClose).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
