import { addEventListener, createURL, getInitialURL } from 'expo-linking';
import { useEffect } from 'react';

import { URL_SCHEME } from '@/constants/links';
import { useOpenAppPath } from '@/hooks/useOpenAppPath';

/** Opens the link that started the app, and each link that arrives while it runs. */
export function useDeepLinks(): void {
  const openAppPath = useOpenAppPath();

  useEffect(() => {
    function openUrl(url: string | null): void {
      const prefix = [`${URL_SCHEME}://`, createURL('/')].find((candidate) => url?.startsWith(candidate));
      if (url !== null && prefix !== undefined) {
        openAppPath(url.slice(prefix.length));
      }
    }

    void getInitialURL().then(openUrl);
    const subscription = addEventListener('url', ({ url }) => openUrl(url));
    return () => subscription.remove();
  }, [openAppPath]);
}
