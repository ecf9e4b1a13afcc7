import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';
import { Banner } from '@/shared/components/Banner';

/** Renders nothing on a phone whose reminders are always on time. */
export function ExactAlarmBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { reminderScheduler } = useServices();

  if (!reminderScheduler.needsExactAlarmPermission) {
    return null;
  }
  return (
    <Banner
      icon="alarm"
      title={t('plan.exactAlarm.title')}
      message={t('plan.exactAlarm.body')}
      action={{ label: t('plan.exactAlarm.action'), onPress: () => void reminderScheduler.openExactAlarmSettings() }}
    />
  );
}
