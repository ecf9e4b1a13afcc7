import type { Account } from '../../dev/accounts';
import { addCalendarDays, toVenueDate } from '../../helpers/dates/venueTime';

/** Far enough ahead that every start time is still to come, also when a test runs across midnight. */
export const PLAN_DATE = addCalendarDays(toVenueDate(Date.now()), 2);

export function createJobItem(refId: string, startTime: string, child?: { id: string }) {
  return { refType: 'activity', refId, startTime, memberId: child?.id };
}

export async function savePlan({ api }: Account, items: object[], date = PLAN_DATE) {
  const { data: plan } = await api.get(`/plan?date=${date}`);
  return (await api.put(`/plan?date=${date}`, { version: plan.version, items })).data;
}

export async function readPlanSummary({ api }: Account) {
  const { data: plan } = await api.get(`/plan?date=${PLAN_DATE}`);
  return plan.items.map(({ startTime, refId }) => `${startTime} ${refId}`);
}
