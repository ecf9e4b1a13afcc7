import type { ReactElement } from 'react';

import { SignUpFlow } from '@/components/auth/SignUpFlow';

import type { ScreenProps } from '../navigation/types';

export function SignUpScreen({ route }: ScreenProps<'SignUp'>): ReactElement {
  return <SignUpFlow {...route.params} />;
}
