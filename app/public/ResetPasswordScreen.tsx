import type { ReactElement } from 'react';

import { PasswordReset } from '@/components/auth/PasswordReset';

import type { ScreenProps } from '../navigation/types';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactElement {
  return <PasswordReset initialEmail={route.params?.email} />;
}
