import { ActivitiesScreen } from '@/app/authenticated/ActivitiesScreen';
import { ActivityScreen } from '@/app/authenticated/ActivityScreen';
import { EventScreen } from '@/app/authenticated/EventScreen';
import { PlanMyDayScreen } from '@/app/authenticated/PlanMyDayScreen';

import type { StackScreens, TabScreens } from '../types';

export type ActivitiesTabParamList = {
  Activities: { segment?: 'jobs' | 'events' | 'plan'; date?: string; planItemId?: string } | undefined;
};

export type ActivitiesParamList = {
  Activity: { activityId: string };
  Event: { eventId: string };
  PlanMyDay: { date: string };
};

export const activitiesTabScreens: TabScreens<ActivitiesTabParamList> = { Activities: { component: ActivitiesScreen } };

export const activitiesScreens: StackScreens<ActivitiesParamList> = {
  Activity: { component: ActivityScreen },
  Event: { component: EventScreen },
  PlanMyDay: { component: PlanMyDayScreen },
};
