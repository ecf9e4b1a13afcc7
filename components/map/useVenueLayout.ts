import { useMemo } from 'react';

import { getFloorPlan } from '@/constants/artwork';
import { FLOOR_PLAN_VERSION } from '@/constants/floorPlanVersion';
import { listLocations, type MapLocation } from '@/helpers/map/locations';
import { createWalkwayGraph, type WalkwayGraph } from '@/helpers/map/walkwayGraph';
import { useGetActivities } from '@/hooks/apis/activities/useGetActivities';
import { useGetMap } from '@/hooks/apis/map/useGetMap';
import type { MapFloor } from '@/services/api/generated';
import type { QueryResult } from '@/shared/components/QueryContent';

export interface VenueLayout {
  floors: MapFloor[];
  graph: WalkwayGraph;
  locations: MapLocation[];
  metersPerUnit: number;
  /** False when the venue's coordinates belong to other floor plans than the bundled ones. */
  isDrawable: boolean;
}

/** Combines the map and the stations into one query result. */
export function useVenueLayout(): QueryResult<VenueLayout> {
  const mapQuery = useGetMap();
  const activitiesQuery = useGetActivities();
  const map = mapQuery.data;
  const activities = activitiesQuery.data;

  const layout = useMemo(
    () =>
      map &&
      activities && {
        floors: map.floors,
        graph: createWalkwayGraph(map),
        locations: listLocations(map, activities),
        metersPerUnit: map.metersPerUnit,
        isDrawable: map.version === FLOOR_PLAN_VERSION && map.floors.every(({ floor }) => getFloorPlan(floor)),
      },
    [map, activities],
  );

  return {
    data: layout,
    error: mapQuery.error ?? activitiesQuery.error,
    isFetching: mapQuery.isFetching || activitiesQuery.isFetching,
    isRefetchError: mapQuery.isRefetchError || activitiesQuery.isRefetchError,
    dataUpdatedAt: Math.min(mapQuery.dataUpdatedAt, activitiesQuery.dataUpdatedAt),
    refetch: () => Promise.all([mapQuery.refetch(), activitiesQuery.refetch()]),
  };
}
