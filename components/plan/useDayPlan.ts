import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getAgeOnDate } from '@/helpers/dates/age';
import { listTicketSessions, type PlanSession } from '@/helpers/plan/visitDates';
import type { PlanContext } from '@/helpers/plan/warnings';
import { useGetActivities } from '@/hooks/apis/activities/useGetActivities';
import { useCurrentMember } from '@/hooks/apis/members/useCurrentMember';
import { useGetChildren } from '@/hooks/apis/members/useGetChildren';
import { useGetPlan } from '@/hooks/apis/plan/useGetPlan';
import { useGetTickets } from '@/hooks/apis/tickets/useGetTickets';
import { useNow } from '@/hooks/useNow';
import type { PlanItem } from '@/services/api/generated';

export interface DayPlan extends PlanContext {
  date: string;
  now: Date;
  sessions: PlanSession[];
  isParent: boolean;
  query: UseQueryResult<PlanItem[]>;
}

/** The plan of `date`, with everything that its warnings and suggestions depend on. */
export function useDayPlan(date: string): DayPlan {
  const query = useGetPlan(date);
  const now = useNow();
  const { isParent } = useCurrentMember();
  const { data: activities } = useGetActivities();
  const { data: children } = useGetChildren();
  const tickets = useGetTickets().data?.items;
  const items = query.data;

  const context = useMemo(
    () => ({
      items: items ?? [],
      activities: activities ?? [],
      children: (children ?? []).map(({ id, name, avatarId, birthDate }) => ({
        id,
        name,
        avatarId,
        age: getAgeOnDate(birthDate, date),
      })),
      sessions: listTicketSessions(tickets ?? []).filter((session) => session.date === date),
    }),
    [items, activities, children, tickets, date],
  );
  return { ...context, date, now, isParent, query };
}
