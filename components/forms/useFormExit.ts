import { useNavigation } from '@react-navigation/native';

import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { playHaptic } from '@/services/haptics';
import { showToast } from '@/shared/components/Toast';

export interface FormExit {
  /** Runs `navigate` without the discard prompt. Does nothing if the user left while the request was in flight. */
  leaveForm: (navigate: () => void) => void;
  /** Confirms a successful save with `message` and returns to the previous screen. */
  completeForm: (message: string) => void;
  /** For use after a member's removal, when the previous screen may be that member's own. */
  returnToFamily: () => void;
}

/** Asks before unsaved input is discarded, and returns the ways to leave the form after a successful request. */
export function useFormExit(hasUnsavedChanges: boolean): FormExit {
  const navigation = useNavigation();
  const { allowLeaving } = useDiscardConfirmation(hasUnsavedChanges);

  function leaveForm(navigate: () => void): void {
    allowLeaving();
    if (navigation.isFocused()) {
      navigate();
    }
  }

  return {
    leaveForm,
    completeForm(message) {
      playHaptic('success');
      showToast({ message });
      leaveForm(navigation.goBack);
    },
    returnToFamily: () => leaveForm(() => navigation.navigate('Tabs', { screen: 'Family' }, { pop: true })),
  };
}
