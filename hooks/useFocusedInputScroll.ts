import { type RefObject, useCallback, useEffect, useRef } from 'react';
import { Keyboard, type ScrollView, TextInput } from 'react-native';

/** Leaves room under the input for a two-line error message and the footer's rounded corners. */
const INPUT_CLEARANCE = 80;

interface FocusedInputScrollProps {
  ref: RefObject<ScrollView | null>;
  /** The keyboard has shrunk the view. */
  onLayout: () => void;
  /** Bubbles from an input, such as the one that the Next key focuses. */
  onFocus: () => void;
  /** An error message has moved the input. */
  onContentSizeChange: () => void;
}

/** Returns props for a `ScrollView` that keep the focused input and its error in view while the keyboard is open. */
export function useFocusedInputScroll(scrollRef?: RefObject<ScrollView | null>): FocusedInputScrollProps {
  const ownRef = useRef<ScrollView>(null);
  const ref = scrollRef ?? ownRef;

  const revealFocusedInput = useCallback(() => {
    if (!Keyboard.isVisible()) {
      return;
    }
    const input = TextInput.State.currentlyFocusedInput();
    const viewport = ref.current?.getNativeScrollRef();
    if (!input || !viewport?.contains(input)) {
      return;
    }
    const overlap = input.getBoundingClientRect().bottom + INPUT_CLEARANCE - viewport.getBoundingClientRect().bottom;
    if (overlap > 0) {
      ref.current?.scrollTo({ y: viewport.scrollTop + overlap });
    }
  }, [ref]);

  // The view shrinks before `keyboardDidShow` on iOS and after it on Android, so both events are handled.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  }, [revealFocusedInput]);

  return { ref, onLayout: revealFocusedInput, onFocus: revealFocusedInput, onContentSizeChange: revealFocusedInput };
}
