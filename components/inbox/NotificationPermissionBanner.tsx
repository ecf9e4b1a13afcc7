import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasEnabledAlerts } from '@/helpers/inbox/isAlertEnabled';
import { useGetMe } from '@/hooks/apis/me/useGetMe';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { Banner } from '@/shared/components/Banner';
import { showToast } from '@/shared/components/Toast';

/** Renders nothing once the permission is granted. */
export function NotificationPermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: user } = useGetMe();
  const { status, request, openSettings } = useNotificationPermission();

  /** The permission alone produces no alert while the account's own switches are off. */
  async function requestPermission(): Promise<void> {
    if ((await request()) === 'granted' && user && !hasEnabledAlerts(user)) {
      const onPress = (): void => navigation.navigate('Tabs', { screen: 'Profile' }, { pop: true });
      showToast({
        message: t('inbox.permission.chooseAlerts'),
        tone: 'info',
        action: { label: t('inbox.open'), onPress },
      });
    }
  }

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
          : { label: t('inbox.permission.allow'), onPress: () => void requestPermission() }
      }
    />
  );
}
