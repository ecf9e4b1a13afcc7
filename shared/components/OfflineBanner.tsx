import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';

import { Banner } from './Banner';

interface OfflineBannerProps {
  /** The read on screen. With it, the banner names the sync time and also appears when a refresh has failed. */
  query?: Pick<UseQueryResult, 'isRefetchError' | 'dataUpdatedAt'>;
  /** Says what needs a connection. */
  message?: string;
}

/** Renders nothing while the phone is online and `query` is up to date. */
export function OfflineBanner({ query, message }: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const isOnline = useIsOnline();

  if (isOnline && !query?.isRefetchError) {
    return null;
  }

  const syncedAt = query?.dataUpdatedAt && t('common.offline.syncedAt', { time: formatDateTime(query.dataUpdatedAt) });
  const lines = [message, syncedAt].filter(Boolean);
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      title={t('common.offline.title')}
      message={lines.length > 0 ? lines.join('\n') : t('common.offline.actionsDisabled')}
    />
  );
}
