import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { AdultEditor } from '@/components/family/AdultEditor';

export function MemberFormScreen({ route }: ScreenProps<'MemberForm'>): ReactElement {
  return <AdultEditor memberId={route.params.memberId} />;
}
