import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { createContext, useContext, useRef } from 'react';

/** Asks the user whether to discard their input, and calls `onDiscard` if they agree. */
export const DiscardPromptContext = createContext<((onDiscard: () => void) => void) | null>(null);

interface DiscardConfirmation {
  /** Call it before navigating away after a successful save. */
  allowLeaving: () => void;
}

/** Asks before the back button, the back gesture or a navigation removes a screen that holds unsaved input. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): DiscardConfirmation {
  const navigation = useNavigation();
  const showDiscardPrompt = useContext(DiscardPromptContext);
  const isLeavingAllowed = useRef(false);

  if (showDiscardPrompt === null) {
    throw new Error('useDiscardConfirmation requires a DiscardPromptContext provider');
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isLeavingAllowed.current) {
      leaveScreen();
    } else {
      showDiscardPrompt(leaveScreen);
    }
  });

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}
