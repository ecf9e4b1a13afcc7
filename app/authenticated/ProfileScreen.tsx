import type { ReactElement } from 'react';

import { Profile } from '@/components/profile/Profile';

export function ProfileScreen(): ReactElement {
  return <Profile />;
}
