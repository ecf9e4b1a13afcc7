import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationOptions, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { ActivitiesParamList, ActivitiesTabParamList } from './routes/activities';
import type { AuthParamList } from './routes/auth';
import type { FamilyParamList, FamilyTabParamList } from './routes/family';
import type { HomeTabParamList } from './routes/home';
import type { InboxParamList } from './routes/inbox';
import type { MapParamList, MapTabParamList } from './routes/map';
import type { PaymentsParamList } from './routes/payments';
import type { ProfileParamList, ProfileTabParamList } from './routes/profile';
import type { ShopParamList } from './routes/shop';
import type { TicketsParamList, TicketsTabParamList } from './routes/tickets';
import type { WalletsParamList } from './routes/wallets';

export type TabParamList = HomeTabParamList &
  TicketsTabParamList &
  ActivitiesTabParamList &
  MapTabParamList &
  FamilyTabParamList &
  ProfileTabParamList;

export type RootStackParamList = { Tabs: NavigatorScreenParams<TabParamList> | undefined } & ActivitiesParamList &
  AuthParamList &
  FamilyParamList &
  InboxParamList &
  MapParamList &
  PaymentsParamList &
  ProfileParamList &
  ShopParamList &
  TicketsParamList &
  WalletsParamList;

/** The props of the stack or tab screen called `Name`. */
export type ScreenProps<Name> = Name extends keyof RootStackParamList
  ? NativeStackScreenProps<RootStackParamList, Name>
  : Name extends keyof TabParamList
    ? BottomTabScreenProps<TabParamList, Name>
    : never;

export type StackScreens<ParamList> = {
  [Name in keyof ParamList]?: { component: ComponentType<ScreenProps<Name>>; options?: NativeStackNavigationOptions };
};

export type TabScreens<ParamList> = {
  [Name in keyof ParamList]?: { component: ComponentType<ScreenProps<Name>> };
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types `useNavigation`.
    interface RootParamList extends RootStackParamList {}
  }
}
