import type { ReactElement } from 'react';

import { FamilyOverview } from '@/components/family/FamilyOverview';

export function FamilyScreen(): ReactElement {
  return <FamilyOverview />;
}
