import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';

import { useFocusedInputScroll } from './useFocusedInputScroll';

function createElement(bottom) {
  return { getBoundingClientRect: () => ({ bottom }) };
}

/** The viewport ends at 400 and is scrolled by 100. */
function renderScrollView(inputBottom) {
  const viewport = { ...createElement(400), scrollTop: 100, contains: () => true };
  const scrollView = { getNativeScrollRef: () => viewport, scrollTo: jest.fn() };
  TextInput.State = { currentlyFocusedInput: () => createElement(inputBottom) };
  const scrollRef = { current: scrollView };
  const { result } = renderHook(() => useFocusedInputScroll(scrollRef));
  return { props: result.current, scrollTo: scrollView.scrollTo };
}

function showKeyboard() {
  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 400, height: 300 } });
}

afterEach(() => DeviceEventEmitter.emit('keyboardDidHide', {}));

it('scrolls a covered input into view when the keyboard opens', () => {
  const { scrollTo } = renderScrollView(450);

  showKeyboard();

  expect(scrollTo).toHaveBeenCalledWith({ y: 230 });
});

it.each(['onLayout', 'onFocus', 'onContentSizeChange'])('makes room for the error message on %s', (eventName) => {
  showKeyboard();
  const { props, scrollTo } = renderScrollView(390);

  props[eventName]();

  expect(scrollTo).toHaveBeenCalledWith({ y: 170 });
});

it('does not scroll for an input that is in view', () => {
  const { scrollTo } = renderScrollView(200);

  showKeyboard();

  expect(scrollTo).not.toHaveBeenCalled();
});
