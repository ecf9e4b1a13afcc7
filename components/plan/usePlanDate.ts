import { toVenueDate } from '@/helpers/dates/venueTime';
import { getDefaultPlanDate } from '@/helpers/plan/visitDates';
import { useGetActivities } from '@/hooks/apis/activities/useGetActivities';
import { useGetUpcomingPlans } from '@/hooks/apis/plan/useGetUpcomingPlans';
import { useGetTickets } from '@/hooks/apis/tickets/useGetTickets';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { planDateSelected, selectPlanDate } from '@/store/planDateSlice';

interface PlanDate {
  /** The date that My plan shows. It may be in the past. */
  shownDate: string;
  /** The date that new items are added to. */
  upcomingDate: string;
  today: string;
  selectDate: (date: string) => void;
}

export function usePlanDate(): PlanDate {
  const dispatch = useAppDispatch();
  const selectedDate = useAppSelector(selectPlanDate);
  const now = useNow();
  const tickets = useGetTickets().data?.items ?? [];
  const { data: plans = [] } = useGetUpcomingPlans();
  const { data: activities = [] } = useGetActivities();

  const today = toVenueDate(now);
  const plannedDates = plans.filter(({ items }) => items.length > 0).map(({ date }) => date);
  const defaultDate = getDefaultPlanDate({ tickets, plannedDates, activities }, now);
  const shownDate = selectedDate ?? defaultDate;
  return {
    shownDate,
    upcomingDate: shownDate >= today ? shownDate : defaultDate,
    today,
    selectDate: (date) => dispatch(planDateSelected(date)),
  };
}
