import type { ReactElement } from 'react';

import { useFormatters } from '@/hooks/useFormatters';
import type { Activity } from '@/services/api/generated';

import { PlanToggle } from './PlanToggle';
import { ReminderOfferSheet } from './ReminderOfferSheet';
import { useAddToPlan } from './useAddToPlan';
import { useDayPlan } from './useDayPlan';
import { usePlanDate } from './usePlanDate';

interface AddToPlanButtonProps {
  activity: Activity;
  hasLabel?: boolean;
}

/** Loads its own data, so a list calls `useAddToPlan` once instead. Renders nothing for an adult. */
export function AddToPlanButton({ activity, hasLabel }: AddToPlanButtonProps): ReactElement | null {
  const { localize } = useFormatters();
  const plan = useDayPlan(usePlanDate().upcomingDate);
  const { isPlanned, toggleActivity, reminderOffer } = useAddToPlan(plan);

  if (!plan.isParent) {
    return null;
  }
  return (
    <>
      <PlanToggle
        name={localize(activity.name)}
        isPlanned={isPlanned('activity', activity.id)}
        variant={hasLabel ? 'tonal' : 'round'}
        onPress={() => toggleActivity(activity)}
      />
      <ReminderOfferSheet {...reminderOffer} />
    </>
  );
}
