import Sheet from '@gorhom/bottom-sheet';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Keyboard, Modal } from 'react-native';

import { renderComponent } from '@/tests/support/renderApp';
import { renderCoveredScreen } from '@/tests/support/renderCoveredScreen';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

function ClosableSheet({ title }) {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <BottomSheet isOpen={isOpen} onClose={jest.fn()} title={title}>
      <Button label="Done" onPress={() => setIsOpen(false)} />
    </BottomSheet>
  );
}

describe('two open sheets', () => {
  beforeEach(() =>
    renderComponent(
      <>
        <ClosableSheet title="First" />
        <ClosableSheet title="Second" />
      </>,
    ),
  );

  it('presents only the first', () => {
    expect(screen.getByText('First')).toBeOnTheScreen();
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  it('presents the second once the first has closed', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(screen.getByText('Second')).toBeOnTheScreen();
  });
});

describe('a sheet of a covered screen', () => {
  it('is presented when the screen gets the focus', async () => {
    const { uncoverScreen } = await renderCoveredScreen(<ClosableSheet title="Filters" />);

    uncoverScreen();

    expect(screen.getByText('Filters')).toBeOnTheScreen();
  });

  it('is removed when another screen opens', async () => {
    const { uncoverScreen, coverScreen } = await renderCoveredScreen(<ClosableSheet title="Filters" />);
    uncoverScreen();

    coverScreen();

    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });
});

it('dismisses the keyboard when it opens', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await renderComponent(<ClosableSheet title="Filters" />);

  expect(dismissKeyboard).toHaveBeenCalled();
});

it.each([
  ["Android's back button", () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose')],
  ['a downward swipe', () => fireEvent(screen.UNSAFE_getByType(Sheet), 'animate', 0, -1)],
])('closes after %s even if the animation never completes', async (_name, startClosing) => {
  const onClose = jest.fn();
  await renderComponent(<BottomSheet isOpen onClose={onClose} title="Filters" />);

  startClosing();

  await waitFor(() => expect(onClose).toHaveBeenCalled());
});

it.each([
  [true, 1],
  [false, 0],
])("with isDismissible %s, closes on Android's back button %i times", async (isDismissible, expectedCount) => {
  const closeSheet = jest.spyOn(Sheet.prototype, 'close').mockClear();
  await renderComponent(<BottomSheet isOpen isDismissible={isDismissible} onClose={jest.fn()} title="Filters" />);

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(closeSheet).toHaveBeenCalledTimes(expectedCount);
});
