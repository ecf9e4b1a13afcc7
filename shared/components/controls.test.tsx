import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { renderComponent } from '@/tests/support/renderApp';

import { Button } from './Button';
import { CodeInput } from './CodeInput';
import { Counter } from './Counter';
import { MonthCalendar } from './MonthCalendar';

it('ignores a press on a busy button', async () => {
  const onPress = jest.fn();
  await renderComponent(<Button label="Pay" isBusy onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Pay' }));

  expect(onPress).not.toHaveBeenCalled();
});

it('dismisses the keyboard when a button is pressed', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await renderComponent(<Button label="Send code" onPress={jest.fn()} />);

  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));

  expect(dismissKeyboard).toHaveBeenCalled();
});

it('accepts a pasted code that contains a space', async () => {
  const onComplete = jest.fn();
  await renderComponent(<CodeInput label="Code" value="" onChange={jest.fn()} onComplete={onComplete} />);

  fireEvent.changeText(screen.getByLabelText('Code'), '482 713');

  expect(onComplete).toHaveBeenCalledWith('482713');
});

it("disables a counter's button at its limit", async () => {
  await renderComponent(<Counter label="Adult" value={4} max={4} onChange={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Adult: add one' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Adult: remove one' })).toBeEnabled();
});

describe('MonthCalendar', () => {
  beforeEach(() =>
    renderComponent(
      <MonthCalendar
        today="2027-06-16"
        minDate="2027-06-16"
        maxDate="2027-07-31"
        selectedDate={undefined}
        isDateAvailable={(date) => date !== '2027-06-20'}
        onSelectDate={jest.fn()}
      />,
    ),
  );

  it('starts on the Monday of the current week', () => {
    expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('Monday 14 June');
  });

  it('disables an unavailable day', () => {
    expect(screen.getByRole('radio', { name: 'Sunday 20 June' })).toBeDisabled();
  });

  it('announces the month that it moves to', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Next month' }));

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith('July 2027', {
      queue: true,
    });
  });

  it('stops at the month of maxDate', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Next month' }));

    expect(screen.getByRole('radio', { name: 'Saturday 31 July' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  });
});
