import type { StackScreens, TabScreens } from '../types';

export type FamilyTabParamList = { Family: undefined };

export type FamilyParamList = {
  ChildForm: { memberId?: string } | undefined;
  InviteAdult: undefined;
  JoinFamily: undefined;
  MemberForm: { memberId: string };
};

export const familyTabScreens: TabScreens<FamilyTabParamList> = {};

export const familyScreens: StackScreens<FamilyParamList> = {};
