import { HomeScreen } from '@/app/authenticated/HomeScreen';

import type { TabScreens } from '../types';

export type HomeTabParamList = { Home: undefined };

export const homeTabScreens: TabScreens<HomeTabParamList> = { Home: { component: HomeScreen } };
