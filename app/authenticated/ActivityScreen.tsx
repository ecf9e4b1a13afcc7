import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { ActivityDetail } from '@/components/activities/ActivityDetail';

export function ActivityScreen({ route }: ScreenProps<'Activity'>): ReactElement {
  return <ActivityDetail key={route.params.activityId} activityId={route.params.activityId} />;
}
