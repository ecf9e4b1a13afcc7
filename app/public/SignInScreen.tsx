import type { ReactElement } from 'react';

import { SignInForm } from '@/components/auth/SignInForm';

export function SignInScreen(): ReactElement {
  return <SignInForm />;
}
