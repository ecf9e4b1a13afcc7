import { DirectionsScreen } from '@/app/authenticated/DirectionsScreen';
import { MapScreen } from '@/app/authenticated/MapScreen';
import { SignScannerScreen } from '@/app/authenticated/SignScannerScreen';

import type { StackScreens, TabScreens } from '../types';

export type MapTabParamList = { Map: { activityId?: string; nodeId?: string } | undefined };

export type MapParamList = {
  Directions: { nodeId: string; activityId?: string; eventId?: string };
  SignScanner: undefined;
};

export const mapTabScreens: TabScreens<MapTabParamList> = { Map: { component: MapScreen } };

export const mapScreens: StackScreens<MapParamList> = {
  // From iOS 26 a back swipe starts anywhere on the screen by default, where it would compete with panning the map.
  Directions: { component: DirectionsScreen, options: { fullScreenGestureEnabled: false } },
  SignScanner: { component: SignScannerScreen },
};
