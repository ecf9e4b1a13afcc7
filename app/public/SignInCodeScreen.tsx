import type { ReactElement } from 'react';

import { CodeSignIn } from '@/components/auth/CodeSignIn';

import type { ScreenProps } from '../navigation/types';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>): ReactElement {
  return <CodeSignIn sentCode={route.params} />;
}
