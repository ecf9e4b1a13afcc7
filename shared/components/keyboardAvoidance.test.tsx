import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform, View } from 'react-native';

import { sizes } from '@/constants/theme';
import { renderComponent } from '@/tests/support/renderApp';

import { Button } from './Button';
import { Screen } from './Screen';

const WINDOW_LAYOUT = { x: 0, y: 0, width: 390, height: 800 };
const KEYBOARD_HEIGHT = 300;

/** Returns the native view of each `KeyboardAvoidingView`: the screen's, then the toast's. */
async function openKeyboard() {
  await renderComponent(<Screen footer={<Button label="Save" onPress={jest.fn()} />} />);
  const views = screen.UNSAFE_getAllByType(KeyboardAvoidingView).map((view) => view.findByType(View).children[0]);
  const endCoordinates = { screenX: 0, screenY: WINDOW_LAYOUT.height - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };

  await act(async () => {
    views.forEach((view) => fireEvent(view, 'layout', { persist() {}, nativeEvent: { layout: WINDOW_LAYOUT } }));
    DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', { endCoordinates });
  });
  return views;
}

it("raises a screen's footer above the keyboard", async () => {
  const [screenView] = await openKeyboard();

  expect(screenView).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
});

it('raises the toast, which already clears the tab bar, above the keyboard', async () => {
  const [, toastView] = await openKeyboard();

  expect(toastView).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT - sizes.tabBar });
});
