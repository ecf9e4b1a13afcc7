import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationPermissionBanner } from '@/components/inbox/NotificationPermissionBanner';
import { ExactAlarmBanner } from '@/components/plan/ExactAlarmBanner';
import { hasEnabledAlerts } from '@/helpers/inbox/isAlertEnabled';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import type { User } from '@/services/api/generated';
import { ListCard } from '@/shared/components/ListCard';
import { SectionHeader } from '@/shared/components/SectionHeader';

import { ConsentSwitchRow } from './ConsentSwitchRow';

const ALERT_SWITCHES = [
  { name: 'reminderAlertsEnabled', icon: 'bell-ring-outline' },
  { name: 'eventAlertsEnabled', icon: 'calendar-star' },
  { name: 'marketingConsent', icon: 'tag-heart-outline' },
] as const;

export function NotificationSection({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const permission = useNotificationPermission();

  return (
    <>
      <SectionHeader title={t('profile.notifications.title')} />
      <ListCard>
        {ALERT_SWITCHES.map(({ name, icon }) => (
          <ConsentSwitchRow key={name} user={user} name={name} icon={icon} onEnable={() => void permission.request()} />
        ))}
      </ListCard>
      {hasEnabledAlerts(user) && <NotificationPermissionBanner />}
      {user.reminderAlertsEnabled && permission.status === 'granted' && <ExactAlarmBanner />}
    </>
  );
}
