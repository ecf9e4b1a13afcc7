import { useNavigation } from '@react-navigation/native';

import type { PlanItem } from '@/services/api/generated';

export function useOpenDirections(): (item: PlanItem) => void {
  const navigation = useNavigation();

  return ({ refType, refId, nodeId }) =>
    navigation.navigate(
      'Directions',
      refType === 'activity' ? { nodeId, activityId: refId } : { nodeId, eventId: refId },
    );
}
