import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { ChildEditor } from '@/components/family/ChildEditor';

export function ChildFormScreen({ route }: ScreenProps<'ChildForm'>): ReactElement {
  return <ChildEditor {...route.params} />;
}
