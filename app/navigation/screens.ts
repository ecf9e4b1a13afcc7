import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import { activitiesScreens, activitiesTabScreens } from './routes/activities';
import { authScreens } from './routes/auth';
import { familyScreens, familyTabScreens } from './routes/family';
import { homeTabScreens } from './routes/home';
import { inboxScreens } from './routes/inbox';
import { mapScreens, mapTabScreens } from './routes/map';
import { paymentsScreens } from './routes/payments';
import { profileScreens, profileTabScreens } from './routes/profile';
import { shopScreens } from './routes/shop';
import { ticketsScreens, ticketsTabScreens } from './routes/tickets';
import { walletsScreens } from './routes/wallets';
import type { TabParamList } from './types';

interface ScreenDefinition<Name> {
  name: Name;
  component: ComponentType;
  options?: NativeStackNavigationOptions;
}

/** Each routes file checks its components against their params. `Object.entries` cannot keep that pairing. */
function listScreens<Name = string>(...screenGroups: object[]): ScreenDefinition<Name>[] {
  return screenGroups.flatMap((screens) => Object.entries(screens).map(([name, screen]) => ({ name, ...screen })));
}

/** The first screen is the one that a signed-out user sees. */
export const PUBLIC_SCREENS = listScreens(authScreens);

/** In tab bar order. */
export const TAB_SCREENS = listScreens<keyof TabParamList>(
  homeTabScreens,
  ticketsTabScreens,
  activitiesTabScreens,
  mapTabScreens,
  familyTabScreens,
  profileTabScreens,
);

export const AUTHENTICATED_SCREENS = listScreens(
  activitiesScreens,
  familyScreens,
  inboxScreens,
  mapScreens,
  paymentsScreens,
  profileScreens,
  shopScreens,
  ticketsScreens,
  walletsScreens,
);
