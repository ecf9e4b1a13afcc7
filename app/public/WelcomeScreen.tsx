import type { ReactElement } from 'react';

import { Welcome } from '@/components/auth/Welcome';

export function WelcomeScreen(): ReactElement {
  return <Welcome />;
}
