import type { StackScreens } from '../types';

export type AuthParamList = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
};

export const authScreens: StackScreens<AuthParamList> = {};
