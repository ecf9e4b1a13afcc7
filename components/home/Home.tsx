import { useQueryClient } from '@tanstack/react-query';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { JobsPreviewSection } from '@/components/activities/JobsPreviewSection';
import { ChildBalancesSection } from '@/components/family/ChildBalancesSection';
import { PromotionCard } from '@/components/inbox/PromotionCard';
import { NextPlanItemSection } from '@/components/plan/NextPlanItemSection';
import { radii } from '@/constants/theme';
import { toVenueDate } from '@/helpers/dates/venueTime';
import { getCurrentVisits, isSessionToday } from '@/helpers/tickets/groupTickets';
import { useGetTicketGroups } from '@/hooks/apis/tickets/useGetTicketGroups';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { QueryContent } from '@/shared/components/QueryContent';
import { Screen } from '@/shared/components/Screen';
import { Skeleton, SkeletonCards } from '@/shared/components/Skeleton';

import { BuyTicketsCard } from './BuyTicketsCard';
import { GreetingHeader } from './GreetingHeader';
import { Shortcuts } from './Shortcuts';
import { VisitCard } from './VisitCard';

function HomeSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={232} radius={radii.card} />
      <SkeletonCards count={3} />
    </>
  );
}

export function Home(): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { formatDate } = useFormatters();
  const isNarrow = useIsNarrowLayout();
  const { query, groups, now } = useGetTicketGroups();
  const visits = getCurrentVisits(groups, now);
  const isVisitDay = visits.some(({ session }) => isSessionToday(session, now));
  // At the gate only the ticket card matters, so the other sections follow in a render that a tap can interrupt.
  const isPastFirstRender = useDeferredValue(true, false);

  function getSubtitle(): string {
    if (query.data?.items.length === 0) {
      return t('home.welcome');
    }
    const today = formatDate(toVenueDate(now), 'long');
    if (!isVisitDay) {
      return today;
    }
    return isNarrow ? t('home.visitDay') : `${today} · ${t('home.visitDay')}`;
  }

  return (
    <Screen
      header={<GreetingHeader subtitle={getSubtitle()} />}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <QueryContent query={query} skeleton={<HomeSkeleton />}>
        {() => (
          <>
            {visits.map((visit, index) => (
              <VisitCard key={visit.orderId} visit={visit} isToday={isVisitDay} hasSkyline={index === 0} />
            ))}
            {visits.length === 0 && (
              <BuyTicketsCard hasVisitedBefore={groups.some(({ status }) => status === 'used')} />
            )}
            {isPastFirstRender && (
              <>
                <NextPlanItemSection />
                <ChildBalancesSection />
                {!isVisitDay && <JobsPreviewSection />}
                <PromotionCard />
                <Shortcuts hasVisit={visits.length > 0} />
              </>
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
