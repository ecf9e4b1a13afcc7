import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findNearestLocation, type MapLocation } from '@/helpers/map/locations';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { Chip, ChipRow } from '@/shared/components/Chip';
import { toIconName } from '@/shared/components/toIconName';

import { LocationSearch } from './LocationSearch';
import { useMapPosition } from './useMapPosition';
import type { VenueLayout } from './useVenueLayout';

const SHORTCUT_TYPES = ['toilets', 'first-aid', 'cafe', 'baby-care', 'meeting-point', 'exit'] as const;

interface AmenityShortcutsProps {
  layout: VenueLayout;
  floorNumber: number;
  onSelect: (location: MapLocation) => void;
}

/** Each chip selects the nearest amenity of its type, or one on the visible floor while the position is unknown. */
function AmenityShortcuts({ layout, floorNumber, onSelect }: AmenityShortcutsProps): ReactElement {
  const { t } = useTranslation();
  const position = useMapPosition(layout);

  return (
    <ChipRow isWrapping>
      {SHORTCUT_TYPES.map((type) => {
        const candidates = layout.locations.filter((location) => location.type === type);
        const fallback = candidates.find(({ floor }) => floor === floorNumber) ?? candidates[0];
        if (!fallback) return null;

        const selectNearest = (): void =>
          onSelect((position && findNearestLocation(layout.graph, position.node.id, candidates)) ?? fallback);
        return (
          <Chip
            key={type}
            icon={toIconName(fallback.icon)}
            label={t(`map.amenities.${type}`)}
            onPress={selectNearest}
          />
        );
      })}
    </ChipRow>
  );
}

interface MapSearchSheetProps extends AmenityShortcutsProps {
  isOpen: boolean;
  onClose: () => void;
}

export function MapSearchSheet({ isOpen, onClose, ...props }: MapSearchSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} isFullHeight title={t('map.search.title')}>
      <LocationSearch
        locations={props.layout.locations}
        onSelect={props.onSelect}
        shortcuts={<AmenityShortcuts {...props} />}
      />
    </BottomSheet>
  );
}
