import { ChildFormScreen } from '@/app/authenticated/ChildFormScreen';
import { FamilyScreen } from '@/app/authenticated/FamilyScreen';
import { InviteAdultScreen } from '@/app/authenticated/InviteAdultScreen';
import { InviteScreen } from '@/app/authenticated/InviteScreen';
import { JoinFamilyScreen } from '@/app/authenticated/JoinFamilyScreen';
import { MemberFormScreen } from '@/app/authenticated/MemberFormScreen';

import type { StackScreens, TabScreens } from '../types';

export type FamilyTabParamList = { Family: undefined };

export type FamilyParamList = {
  ChildForm: { memberId?: string; isLinkingWristband?: boolean } | undefined;
  InviteAdult: undefined;
  Invite: { inviteId: string };
  JoinFamily: undefined;
  MemberForm: { memberId: string };
};

export const familyTabScreens: TabScreens<FamilyTabParamList> = { Family: { component: FamilyScreen } };

export const familyScreens: StackScreens<FamilyParamList> = {
  ChildForm: { component: ChildFormScreen },
  InviteAdult: { component: InviteAdultScreen },
  Invite: { component: InviteScreen },
  JoinFamily: { component: JoinFamilyScreen },
  MemberForm: { component: MemberFormScreen },
};
