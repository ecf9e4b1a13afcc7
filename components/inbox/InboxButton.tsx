import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetNotifications } from '@/hooks/apis/notifications/useGetNotifications';
import { IconButton } from '@/shared/components/IconButton';

export function InboxButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useGetNotifications().data?.pages[0]?.unreadCount ?? 0;

  return (
    <IconButton
      icon="bell-outline"
      label={unreadCount > 0 ? t('inbox.titleWithUnread', { unreadCount }) : t('inbox.title')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
