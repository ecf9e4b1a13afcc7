import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';
import { Banner } from '@/shared/components/Banner';

/** Renders nothing while the phone is online. */
export function ConnectionBanner(): ReactElement | null {
  const { t } = useTranslation();
  if (useIsOnline()) {
    return null;
  }
  return (
    <Banner tone="warning" icon="cloud-off-outline" title={t('auth.offline.title')} message={t('auth.offline.body')} />
  );
}
