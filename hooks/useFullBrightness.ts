import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useIsAppActive } from './useIsAppActive';
import { useServices } from './useServices';

/** Keeps the display awake and at full brightness while the screen is focused and the app is in the foreground. */
export function useFullBrightness(isEnabled: boolean = true): void {
  const { brightness, keepAwake } = useServices();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const shouldMaximize = isEnabled && isFocused && isAppActive;

  useEffect(() => {
    if (!shouldMaximize) {
      return;
    }
    // A code still scans at normal brightness, so a rejection is ignored.
    void Promise.allSettled([brightness.maximize(), keepAwake.activate()]);
    return () => void Promise.allSettled([brightness.restore(), keepAwake.deactivate()]);
  }, [shouldMaximize, brightness, keepAwake]);
}
