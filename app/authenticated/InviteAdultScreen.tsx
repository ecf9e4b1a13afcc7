import type { ReactElement } from 'react';

import { InviteForm } from '@/components/family/InviteForm';

export function InviteAdultScreen(): ReactElement {
  return <InviteForm />;
}
