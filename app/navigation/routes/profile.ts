import type { StackScreens, TabScreens } from '../types';

export type ProfileTabParamList = { Profile: undefined };

export type ProfileParamList = {
  EditProfile: undefined;
};

export const profileTabScreens: TabScreens<ProfileTabParamList> = {};

export const profileScreens: StackScreens<ProfileParamList> = {};
