import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/hooks/useServices';

/** Reports connectivity and foreground changes to TanStack Query, which refetches on both. */
export function useDeviceStatus(): void {
  const { networkMonitor } = useServices();

  useEffect(() => networkMonitor.subscribe((isOnline) => onlineManager.setOnline(isOnline)), [networkMonitor]);

  useEffect(() => {
    // The system can start the app in the background, for the inbox check.
    focusManager.setFocused(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => subscription.remove();
  }, []);
}
