import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { applyPlanEdit, findPlan, type PlanEdit } from '@/helpers/plan/planEdits';
import { toApiError } from '@/services/api/apiError';
import { savePlan, type Plan } from '@/services/api/generated';

import { upcomingPlansQuery } from './useGetUpcomingPlans';

export const EDIT_PLAN_MUTATION_KEY = ['plan', 'edit'];

const MAX_ATTEMPT_COUNT = 3;

function saveEdit(plans: Plan[], edit: PlanEdit): Promise<Plan> {
  const { date, version, items: currentItems } = findPlan(plans, edit.date);
  const items = applyPlanEdit(currentItems, edit).map(({ id, refType, refId, startTime, memberId }) => ({
    id,
    refType,
    refId,
    startTime,
    memberId,
  }));
  return savePlan({ version, items }, { date });
}

/** `not_found` means that the cached plan still holds an item of a child who has been removed. */
function isCausedByStalePlan(error: unknown): boolean {
  const { code } = toApiError(error);
  return code === 'plan_version_conflict' || code === 'not_found';
}

/** When someone else has changed the plan, it is reloaded and the edit is applied on top of their change. */
async function saveEditOnLatestPlan(queryClient: QueryClient, edit: PlanEdit): Promise<Plan> {
  let plans = await queryClient.ensureQueryData(upcomingPlansQuery);
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await saveEdit(plans, edit);
    } catch (error) {
      if (attemptCount === MAX_ATTEMPT_COUNT || !isCausedByStalePlan(error)) {
        throw error;
      }
      plans = await queryClient.fetchQuery(upcomingPlansQuery);
    }
  }
}

export function useEditPlan() {
  const queryClient = useQueryClient();

  return useMutation({
    mutationKey: EDIT_PLAN_MUTATION_KEY,
    // Edits in one scope run in sequence, each on the version that the previous one returned.
    scope: { id: 'plan' },
    mutationFn: (edit: PlanEdit) => saveEditOnLatestPlan(queryClient, edit),
    onSuccess(savedPlan) {
      queryClient.setQueryData(upcomingPlansQuery.queryKey, (plans = []) =>
        [...plans.filter(({ date }) => date !== savedPlan.date), savedPlan].sort((first, second) =>
          first.date.localeCompare(second.date),
        ),
      );
      if (savedPlan.version === 1) {
        // A first save may have created the family.
        void queryClient.invalidateQueries({ queryKey: ['members'] });
      }
    },
    // Replaces a read that started before the save, and reveals whether a save without a response was applied.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: upcomingPlansQuery.queryKey }),
  });
}
