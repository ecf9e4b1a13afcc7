import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { Banner } from '@/shared/components/Banner';

/** Renders nothing once the permission is granted. */
export function NotificationPermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { status, request, openSettings } = useNotificationPermission();

  if (status === undefined || status === 'granted') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      title={t('inbox.permission.title')}
      message={t('inbox.permission.body')}
      action={
        status === 'denied'
          ? { label: t('inbox.permission.openSettings'), onPress: openSettings }
          : { label: t('inbox.permission.allow'), onPress: () => void request() }
      }
    />
  );
}
