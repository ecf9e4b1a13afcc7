import type { ReactElement } from 'react';

import { JoinFamilyForm } from '@/components/family/JoinFamilyForm';

export function JoinFamilyScreen(): ReactElement {
  return <JoinFamilyForm />;
}
