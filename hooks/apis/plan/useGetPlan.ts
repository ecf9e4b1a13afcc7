import { queryOptions, useMutationState, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { toVenueDate } from '@/helpers/dates/venueTime';
import { applyPlanEdit, findPlan, type PlanEdit } from '@/helpers/plan/planEdits';
import { useNow } from '@/hooks/useNow';
import { getPlan, type Plan } from '@/services/api/generated';

import { EDIT_PLAN_MUTATION_KEY } from './useEditPlan';
import { upcomingPlansQuery } from './useGetUpcomingPlans';

function createPastPlanQuery(date: string) {
  return queryOptions({
    queryKey: ['plan', date],
    queryFn: async () => [await getPlan({ date })],
    meta: { persist: true },
  });
}

/**
 * Returns the items of `date`, with the edits that are being saved already applied. Dates from today on share one
 * cached response, so all of them open offline.
 */
export function useGetPlan(date: string) {
  const isPast = date < toVenueDate(useNow());
  const pendingEdits = useMutationState({
    filters: { mutationKey: EDIT_PLAN_MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables as PlanEdit,
  });
  const select = useCallback(
    (plans: Plan[]) =>
      pendingEdits.filter((edit) => edit.date === date).reduce(applyPlanEdit, findPlan(plans, date).items),
    [date, pendingEdits],
  );

  return useQuery({ ...(isPast ? createPastPlanQuery(date) : upcomingPlansQuery), select });
}
