import type { StackScreens, TabScreens } from '../types';

export type ActivitiesTabParamList = {
  Activities: { segment?: 'jobs' | 'events' | 'plan'; date?: string; planItemId?: string } | undefined;
};

export type ActivitiesParamList = {
  Activity: { activityId: string };
  Event: { eventId: string };
  PlanMyDay: { date: string };
};

export const activitiesTabScreens: TabScreens<ActivitiesTabParamList> = {};

export const activitiesScreens: StackScreens<ActivitiesParamList> = {};
