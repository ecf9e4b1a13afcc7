import type { ReactElement } from 'react';

import { CurrentUserLoader } from '@/components/profile/CurrentUserLoader';
import { ProfileForm } from '@/components/profile/ProfileForm';

export function EditProfileScreen(): ReactElement {
  return <CurrentUserLoader component={ProfileForm} />;
}
