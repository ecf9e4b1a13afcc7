import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@/tests/support/renderApp';

import { DateField } from './DateField';

async function renderDateField(value = '') {
  const onChange = jest.fn();
  await renderComponent(<DateField label="Birth date" value={value} onChange={onChange} />);
  return onChange;
}

it('shows a date day first', async () => {
  await renderDateField('2019-03-07');

  expect(screen.getByLabelText('Birth date')).toHaveDisplayValue('07.03.2019');
});

it.each([
  ['07032019', '2019-03-07'],
  ['0703', '07.03'],
  ['31022019', '31.02.2019'],
])('reports the typed text %s as %s', async (text, expectedValue) => {
  const onChange = await renderDateField();

  fireEvent.changeText(screen.getByLabelText('Birth date'), text);

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

it('reports a picked date', async () => {
  const onChange = await renderDateField();

  fireEvent.press(screen.getByRole('button', { name: 'Pick from the calendar' }));
  fireEvent.changeText(screen.getByLabelText('Date picker'), '2019-03-07');

  expect(onChange).toHaveBeenCalledWith('2019-03-07');
});
