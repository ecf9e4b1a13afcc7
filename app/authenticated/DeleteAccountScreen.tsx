import type { ReactElement } from 'react';

import { CurrentUserLoader } from '@/components/profile/CurrentUserLoader';
import { DeletionConfirmation } from '@/components/profile/DeletionConfirmation';

export function DeleteAccountScreen(): ReactElement {
  return <CurrentUserLoader component={DeletionConfirmation} />;
}
