import type { ReactElement } from 'react';

import { CurrentUserLoader } from '@/components/profile/CurrentUserLoader';
import { EmailChangeForm } from '@/components/profile/EmailChangeForm';

export function ChangeEmailScreen(): ReactElement {
  return <CurrentUserLoader component={EmailChangeForm} />;
}
