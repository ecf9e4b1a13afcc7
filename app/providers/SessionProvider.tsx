import { useEffect, type PropsWithChildren, type ReactElement } from 'react';

import { i18n } from '@/services/i18n';
import { showToast, ToastHost } from '@/shared/components/Toast';
import { selectIsSignedIn, selectSignOutReason } from '@/store/authSlice';
import { useAppSelector } from '@/store/hooks';

import { useDeepLinks } from '../navigation/useDeepLinks';
import { DiscardPromptProvider } from './DiscardPromptProvider';
import { QueryProvider } from './QueryProvider';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';

/**
 * Sign-in and sign-out remount `children` with a new query client. A callback of the previous account that runs late
 * can then write only to a client that nothing reads.
 */
export function SessionProvider({ children }: PropsWithChildren): ReactElement {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const signOutReason = useAppSelector(selectSignOutReason);

  // Outside the remounted tree, so that the link that started the app is opened once.
  useDeepLinks();

  useEffect(() => {
    if (signOutReason === 'tokenRejected') {
      showToast({ message: i18n.t('common.sessionExpired'), tone: 'info' });
    }
  }, [signOutReason]);

  return (
    <>
      <QueryProvider key={isSignedIn ? 'signedIn' : 'signedOut'}>
        <ScreenErrorBoundary>
          <DiscardPromptProvider>{children}</DiscardPromptProvider>
        </ScreenErrorBoundary>
      </QueryProvider>
      <ToastHost />
    </>
  );
}
