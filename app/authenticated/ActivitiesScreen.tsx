import { useEffect, type ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { ActivitiesTab } from '@/components/activities/ActivitiesTab';
import { useAppDispatch } from '@/store/hooks';
import { planDateSelected } from '@/store/planDateSlice';

export function ActivitiesScreen({ route, navigation }: ScreenProps<'Activities'>): ReactElement {
  const { date, segment, planItemId } = route.params ?? {};
  const dispatch = useAppDispatch();

  // Other screens add to the plan's date too, so the store holds it and the parameter only sets it.
  useEffect(() => {
    if (date) {
      dispatch(planDateSelected(date));
      navigation.setParams({ date: undefined });
    }
  }, [date, dispatch, navigation]);

  // `planItemId` belongs to the plan of `date`, so it waits until the store holds that date.
  return (
    <ActivitiesTab
      segment={segment}
      planItemId={date ? undefined : planItemId}
      onChange={(changes) => navigation.setParams(changes)}
    />
  );
}
