import type { ReactElement } from 'react';

import { PasswordChangeForm } from '@/components/profile/PasswordChangeForm';

export function ChangePasswordScreen(): ReactElement {
  return <PasswordChangeForm />;
}
