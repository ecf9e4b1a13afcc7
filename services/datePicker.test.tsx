import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DeviceDatePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const isAndroid = Platform.OS === 'android';

function createPicker(handlers = { onChange: jest.fn(), onClose: jest.fn() }) {
  return <DeviceDatePicker value="2019-03-07" maximumDate="2027-01-10" language="tr" {...handlers} />;
}

function pickDate(localDate) {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  render(createPicker(handlers));
  (isAndroid ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall[0].onValueChange({}, localDate);
  return handlers;
}

beforeEach(() => jest.clearAllMocks());

it.each([0, 23])('reports the calendar date that was picked at hour %i', (hour) => {
  expect(pickDate(new Date(2020, 1, 29, hour)).onChange).toHaveBeenCalledWith('2020-02-29');
});

it("closes Android's dialog after a pick and leaves the iOS wheels open", () => {
  expect(pickDate(new Date(2020, 1, 29)).onClose).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

it("does not reopen Android's dialog when the form renders again", () => {
  render(createPicker());

  screen.rerender(createPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

it("dismisses Android's dialog on unmount", () => {
  render(createPicker());

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});
