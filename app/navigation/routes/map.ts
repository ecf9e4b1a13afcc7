import type { StackScreens, TabScreens } from '../types';

export type MapTabParamList = { Map: { activityId?: string; nodeId?: string } | undefined };

export type MapParamList = {
  Directions: { nodeId: string; activityId?: string; eventId?: string };
  SignScanner: undefined;
};

export const mapTabScreens: TabScreens<MapTabParamList> = {};

export const mapScreens: StackScreens<MapParamList> = {};
