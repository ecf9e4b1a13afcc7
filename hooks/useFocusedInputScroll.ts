import { type RefObject, useCallback, useEffect, useRef } from 'react';
import { Keyboard, type ScrollView, type ScrollViewProps, TextInput } from 'react-native';

/** Leaves room under the input for its error message and the footer's rounded corners. */
const INPUT_CLEARANCE = 64;

interface FocusedInputScrollProps extends Pick<ScrollViewProps, 'onLayout' | 'onScroll' | 'scrollEventThrottle'> {
  ref: RefObject<ScrollView | null>;
}

/** Returns props for a `ScrollView` that keep the focused input in view when the keyboard shrinks the view. */
export function useFocusedInputScroll(scrollRef?: RefObject<ScrollView | null>): FocusedInputScrollProps {
  const ownRef = useRef<ScrollView>(null);
  const ref = scrollRef ?? ownRef;
  const scrollOffset = useRef(0);

  const revealFocusedInput = useCallback(() => {
    const input = TextInput.State.currentlyFocusedInput();
    const viewport = ref.current?.getNativeScrollRef();
    if (!input || !viewport?.contains(input)) {
      return;
    }
    const overlap = input.getBoundingClientRect().bottom + INPUT_CLEARANCE - viewport.getBoundingClientRect().bottom;
    if (overlap > 0) {
      ref.current?.scrollTo({ y: scrollOffset.current + overlap });
    }
  }, [ref]);

  // The view shrinks before `keyboardDidShow` on iOS and after it on Android, so both events are handled.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  }, [revealFocusedInput]);

  return {
    ref,
    scrollEventThrottle: 100,
    onLayout: () => {
      if (Keyboard.isVisible()) {
        revealFocusedInput();
      }
    },
    onScroll: (event) => {
      scrollOffset.current = event.nativeEvent.contentOffset.y;
    },
  };
}
