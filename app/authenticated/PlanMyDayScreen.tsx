import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { PlanMyDay } from '@/components/plan/PlanMyDay';

export function PlanMyDayScreen({ route }: ScreenProps<'PlanMyDay'>): ReactElement {
  return <PlanMyDay key={route.params.date} date={route.params.date} />;
}
