import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';
import { Banner } from '@/shared/components/Banner';

/** Renders nothing on a phone whose reminders are always on time. */
export function ExactAlarmBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { reminderScheduler } = useServices();
  const openSettings = useMutation({ mutationFn: () => reminderScheduler.openExactAlarmSettings() });

  if (!reminderScheduler.needsExactAlarmPermission) {
    return null;
  }
  if (openSettings.isError) {
    return (
      <Banner
        tone="warning"
        icon="alarm"
        title={t('plan.exactAlarm.title')}
        message={t('plan.exactAlarm.manualSteps')}
      />
    );
  }
  return (
    <Banner
      icon="alarm"
      title={t('plan.exactAlarm.title')}
      message={t('plan.exactAlarm.body')}
      action={{ label: t('plan.exactAlarm.action'), onPress: () => openSettings.mutate() }}
    />
  );
}
