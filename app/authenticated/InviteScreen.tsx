import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { InviteDetail } from '@/components/family/InviteDetail';

export function InviteScreen({ route }: ScreenProps<'Invite'>): ReactElement {
  return <InviteDetail inviteId={route.params.inviteId} />;
}
