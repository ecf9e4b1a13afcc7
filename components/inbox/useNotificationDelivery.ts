import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { isAlertEnabled } from '@/helpers/inbox/isAlertEnabled';
import { useGetMe } from '@/hooks/apis/me/useGetMe';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLanguage } from '@/hooks/useLanguage';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useServices } from '@/hooks/useServices';
import type { Notification } from '@/services/api/generated';
import type { PushGateway } from '@/services/pushGateway';
import { showToast } from '@/shared/components/Toast';

import { useOpenNotification } from './useOpenNotification';

async function registerDevice(pushGateway: PushGateway): Promise<void> {
  const token = await pushGateway.getDeviceToken();
  if (token !== null) {
    await pushGateway.register(token);
  }
}

/** Connects the push gateway to the signed-in app. The inbox works without it, so its failures are not shown. */
export function useNotificationDelivery(): void {
  const { t } = useTranslation();
  const { pushGateway } = useServices();
  const { data: user } = useGetMe();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const isPermitted = useNotificationPermission().status === 'granted';
  const openNotification = useOpenNotification();

  const showMessage = useEffectEvent(({ id, kind, title, link }: Notification) => {
    if (user && isAlertEnabled(kind, user)) {
      const onPress = (): void => openNotification({ link: link ?? 'inbox', notificationId: id });
      showToast({ message: title, tone: 'info', action: { label: t('inbox.open'), onPress } });
    }
  });

  useEffect(() => pushGateway.onMessage((message) => showMessage(message)), [pushGateway]);

  useEffect(() => pushGateway.onTap(openNotification), [pushGateway, openNotification]);

  // Runs again after a change of `language`, which renames the Android channel.
  useEffect(() => {
    if (isPermitted) {
      void Promise.allSettled([pushGateway.startBackgroundDelivery()]);
    }
  }, [pushGateway, isPermitted, language]);

  useEffect(() => {
    if (isPermitted && isOnline) {
      void Promise.allSettled([registerDevice(pushGateway)]);
    }
  }, [pushGateway, isPermitted, isOnline]);
}
