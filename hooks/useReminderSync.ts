import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getReminderTime, listItemsToRemind } from '@/helpers/plan/upcomingItems';

import { useGetUpcomingPlans } from './apis/plan/useGetUpcomingPlans';
import { useAreRemindersOn } from './useAreRemindersOn';
import { useFormatters } from './useFormatters';
import { useServices } from './useServices';

/** Rebuilds the phone's reminders after each change or sync of the plans. */
export function useReminderSync(): void {
  const { t } = useTranslation();
  const { localize } = useFormatters();
  const { reminderScheduler } = useServices();
  const areRemindersOn = useAreRemindersOn();
  const { data: plans, dataUpdatedAt } = useGetUpcomingPlans();

  useEffect(() => {
    const remindedPlans = areRemindersOn ? plans : [];
    // Until the state is known, the reminders of the last run stay.
    if (areRemindersOn === undefined || remindedPlans === undefined) {
      return;
    }
    const reminders = listItemsToRemind(remindedPlans, new Date()).map((item) => ({
      id: `plan-${item.date}-${item.id}`,
      title: t('plan.reminders.title', { name: localize(item.title) }),
      body: t('plan.reminders.body', { time: item.startTime, floor: item.floor }),
      link: `plan/${item.date}?planItemId=${item.id}`,
      firesAt: getReminderTime(item),
    }));
    // After a failure the next sync tries again, and the inbox gets each reminder regardless.
    void Promise.allSettled([reminderScheduler.replaceAll(reminders)]);
  }, [areRemindersOn, plans, dataUpdatedAt, reminderScheduler, t, localize]);
}
