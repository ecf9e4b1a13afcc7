import type { ReactElement } from 'react';

import { Home } from '@/components/home/Home';

export function HomeScreen(): ReactElement {
  return <Home />;
}
