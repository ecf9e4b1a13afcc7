import { LegalDocumentScreen } from '@/app/public/LegalDocumentScreen';
import { ResetPasswordScreen } from '@/app/public/ResetPasswordScreen';
import { SignInCodeScreen } from '@/app/public/SignInCodeScreen';
import { SignInScreen } from '@/app/public/SignInScreen';
import { SignUpScreen } from '@/app/public/SignUpScreen';
import { WelcomeScreen } from '@/app/public/WelcomeScreen';
import type { SignUpStart } from '@/components/auth/useSignUpFlow';
import type { SentEmailCode } from '@/hooks/apis/auth/useSendEmailCode';
import type { LegalDocumentId } from '@/services/api/generated';

import type { StackScreens } from '../types';

export type AuthParamList = {
  Welcome: undefined;
  SignIn: undefined;
  SignInCode: SentEmailCode;
  SignUp: SignUpStart | undefined;
  ResetPassword: { email: string } | undefined;
  LegalDocument: { documentId: LegalDocumentId };
};

export const authScreens: StackScreens<AuthParamList> = {
  Welcome: { component: WelcomeScreen },
  SignIn: { component: SignInScreen },
  SignInCode: { component: SignInCodeScreen },
  SignUp: { component: SignUpScreen },
  ResetPassword: { component: ResetPasswordScreen },
  LegalDocument: { component: LegalDocumentScreen },
};
