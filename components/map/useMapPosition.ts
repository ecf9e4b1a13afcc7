import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { findLocation, type MapLocation } from '@/helpers/map/locations';
import { useFormatters } from '@/hooks/useFormatters';
import { announceMessage } from '@/services/announcements';
import type { MapNode } from '@/services/api/generated';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { positionRecorded, selectMapPosition } from '@/store/mapPositionSlice';

import type { VenueLayout } from './useVenueLayout';

export interface KnownPosition {
  location: MapLocation;
  node: MapNode;
  /** Epoch milliseconds. */
  recordedAt: number;
}

/** Null until the user gives a position, and again when the venue removes that location. */
export function useMapPosition({ graph, locations }: VenueLayout): KnownPosition | null {
  const position = useAppSelector(selectMapPosition);

  return useMemo(() => {
    if (!position) return null;
    const location = findLocation(locations, position);
    const node = graph.nodesById.get(position.nodeId);
    return location && node ? { location, node, recordedAt: position.recordedAt } : null;
  }, [position, graph, locations]);
}

export function useRecordPosition(): (location: MapLocation) => void {
  const { t } = useTranslation();
  const { localize } = useFormatters();
  const dispatch = useAppDispatch();

  return ({ nodeId, name }) => {
    dispatch(positionRecorded({ nodeId, recordedAt: Date.now() }));
    announceMessage(t('map.position.current', { name: localize(name) }));
  };
}
