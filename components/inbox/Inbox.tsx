import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toVenueDate } from '@/helpers/dates/venueTime';
import { useGetNotifications } from '@/hooks/apis/notifications/useGetNotifications';
import { useMarkAllNotificationsRead } from '@/hooks/apis/notifications/useMarkAllNotificationsRead';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNow } from '@/hooks/useNow';
import type { Notification } from '@/services/api/generated';
import { AppBar } from '@/shared/components/AppBar';
import { EmptyState } from '@/shared/components/EmptyState';
import { IconButton } from '@/shared/components/IconButton';
import { OfflineBanner } from '@/shared/components/OfflineBanner';
import { PagedList } from '@/shared/components/PagedList';
import { ScreenFrame } from '@/shared/components/ScreenFrame';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { showToast } from '@/shared/components/Toast';

import { NotificationPermissionBanner } from './NotificationPermissionBanner';
import { NotificationRow } from './NotificationRow';
import { useOpenNotification } from './useOpenNotification';

function MarkAllReadButton(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const { mutate, isPending } = useMarkAllNotificationsRead();

  return (
    <IconButton
      icon="check-all"
      label={t('inbox.markAllRead')}
      isBusy={isPending}
      isDisabled={!isOnline}
      onPress={() =>
        mutate(undefined, { onError: (error) => showToast({ message: getErrorMessage(error), tone: 'error' }) })
      }
    />
  );
}

export function Inbox(): ReactElement {
  const { t } = useTranslation();
  const query = useGetNotifications();
  const openNotification = useOpenNotification();
  const today = toVenueDate(useNow());
  const hasUnread = Boolean(query.data?.pages[0]?.unreadCount);

  const isFromToday = (notification: Notification): boolean => toVenueDate(notification.sentAt) === today;
  const getGroupTitle = (notification: Notification): string =>
    t(isFromToday(notification) ? 'common.today' : 'inbox.earlier');

  return (
    <ScreenFrame header={<AppBar title={t('inbox.title')} action={hasUnread && <MarkAllReadButton />} />}>
      <PagedList
        query={query}
        listHeader={
          <>
            {query.data && <OfflineBanner query={query} />}
            <NotificationPermissionBanner />
          </>
        }
        getGroupKey={getGroupTitle}
        renderGroupHeader={(notification) => <SectionHeader title={getGroupTitle(notification)} />}
        renderRow={(notification) => (
          <NotificationRow
            notification={notification}
            isFromToday={isFromToday(notification)}
            onPress={() => openNotification({ link: notification.link, notificationId: notification.id })}
          />
        )}
        emptyState={
          <EmptyState illustration="empty-inbox" title={t('inbox.empty.title')} message={t('inbox.empty.body')} />
        }
      />
    </ScreenFrame>
  );
}
