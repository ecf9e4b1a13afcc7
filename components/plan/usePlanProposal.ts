import { useMemo, useState } from 'react';

import { createWalkingTimeLookup } from '@/helpers/map/walkingTime';
import { generatePlan, type ProposedVisit } from '@/helpers/plan/generatePlan';
import type { PlanSession } from '@/helpers/plan/visitDates';
import { useGetActivities } from '@/hooks/apis/activities/useGetActivities';
import { useGetVenueDetails } from '@/hooks/apis/venue/useGetVenueDetails';
import { useGetMap } from '@/hooks/apis/map/useGetMap';
import { useGetChildren } from '@/hooks/apis/members/useGetChildren';
import { useGetSessions } from '@/hooks/apis/sessions/useGetSessions';
import { useGetTickets } from '@/hooks/apis/tickets/useGetTickets';
import { useGetWallets } from '@/hooks/apis/wallets/useGetWallets';
import type { Ticket } from '@/services/api/generated';
import type { QueryResult } from '@/shared/components/QueryContent';

import type { DayPlan } from './useDayPlan';

interface PlanProposal {
  /** The first query that has no data yet, a failed one before a loading one. */
  blockingQuery: QueryResult<unknown> | undefined;
  sessions: PlanSession[];
  session: PlanSession | undefined;
  selectSession: (sessionId: string) => void;
  childIds: string[];
  selectChildren: (childIds: string[]) => void;
  visits: ProposedVisit[];
}

/** Only the check-in of a child ticket credits the entry grant, and a used ticket's grant is in the balance already. */
function hasPendingEntryGrant(tickets: Ticket[], childId: string, sessionId: string): boolean {
  return tickets.some(
    (ticket) =>
      ticket.sessionId === sessionId &&
      ticket.memberId === childId &&
      ticket.kind === 'child' &&
      ticket.status === 'valid',
  );
}

/** Starts with the session and the children that the family has tickets for, or else with the first session and everyone. */
export function usePlanProposal(plan: DayPlan): PlanProposal {
  const { date, now, items, activities, children } = plan;
  const mapQuery = useGetMap();
  const walletsQuery = useGetWallets();
  const ticketsQuery = useGetTickets();
  const venueQuery = useGetVenueDetails();
  const sessionsQuery = useGetSessions(date);
  const queries = [
    plan.query,
    useGetActivities(),
    useGetChildren(),
    mapQuery,
    walletsQuery,
    ticketsQuery,
    venueQuery,
    sessionsQuery,
  ];
  const emptyQueries = queries.filter(({ data }) => data === undefined);
  const [selectedSessionId, selectSession] = useState<string>();
  const [selectedChildIds, selectChildren] = useState<string[]>();

  const isUpcoming = ({ endsAt }: PlanSession): boolean => Date.parse(endsAt) > now.getTime();
  const ticketSessions = plan.sessions.filter(isUpcoming);
  const sessions = ticketSessions.length > 0 ? ticketSessions : (sessionsQuery.data?.items ?? []).filter(isUpcoming);
  const session = sessions.find(({ id }) => id === selectedSessionId) ?? sessions[0];

  const tickets = ticketsQuery.data?.items ?? [];
  const ticketHolders = children.filter(({ id }) =>
    tickets.some(
      ({ memberId, sessionId, status }) => memberId === id && sessionId === session?.id && status !== 'refunded',
    ),
  );
  const childIds = selectedChildIds ?? (ticketHolders.length > 0 ? ticketHolders : children).map(({ id }) => id);

  const map = mapQuery.data;
  const getWalkingMinutes = useMemo(() => map && createWalkingTimeLookup(map), [map]);
  const entrance = map?.amenities.find(({ type }) => type === 'entrance');

  function getStartingBalance(childId: string, sessionId: string): number {
    const balance = walletsQuery.data?.find(({ memberId }) => memberId === childId)?.balance ?? 0;
    return hasPendingEntryGrant(tickets, childId, sessionId)
      ? balance + (venueQuery.data?.entryGrantAmount ?? 0)
      : balance;
  }

  const visits =
    session && getWalkingMinutes
      ? generatePlan({
          date,
          now,
          session,
          activities,
          existingItems: items,
          children: children
            .filter(({ id }) => childIds.includes(id))
            .map(({ id, age }) => ({ id, age, balance: getStartingBalance(id, session.id) })),
          entranceNodeId: entrance?.nodeId,
          getWalkingMinutes,
        })
      : [];

  return {
    blockingQuery: emptyQueries.find(({ isError }) => isError) ?? emptyQueries[0],
    sessions,
    session,
    selectSession,
    childIds,
    selectChildren,
    visits,
  };
}
