import { ChangeEmailScreen } from '@/app/authenticated/ChangeEmailScreen';
import { ChangePasswordScreen } from '@/app/authenticated/ChangePasswordScreen';
import { DeleteAccountScreen } from '@/app/authenticated/DeleteAccountScreen';
import { EditProfileScreen } from '@/app/authenticated/EditProfileScreen';
import { ProfileScreen } from '@/app/authenticated/ProfileScreen';
import { LegalDocumentScreen } from '@/app/public/LegalDocumentScreen';

import type { StackScreens, TabScreens } from '../types';
import type { AuthParamList } from './auth';

export type ProfileTabParamList = { Profile: undefined };

export type ProfileParamList = Pick<AuthParamList, 'LegalDocument'> & {
  EditProfile: undefined;
  ChangeEmail: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

export const profileTabScreens: TabScreens<ProfileTabParamList> = { Profile: { component: ProfileScreen } };

export const profileScreens: StackScreens<ProfileParamList> = {
  EditProfile: { component: EditProfileScreen },
  ChangeEmail: { component: ChangeEmailScreen },
  ChangePassword: { component: ChangePasswordScreen },
  DeleteAccount: { component: DeleteAccountScreen },
  LegalDocument: { component: LegalDocumentScreen },
};
