import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { Directions } from '@/components/map/Directions';

export function DirectionsScreen({ route }: ScreenProps<'Directions'>): ReactElement {
  return <Directions {...route.params} />;
}
