import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';

import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { spacing } from '@/constants/theme';
import { findLocation, getLocationReference, type LocationReference, type MapLocation } from '@/helpers/map/locations';
import { useBottomInset } from '@/hooks/useBottomInset';
import { playHaptic } from '@/services/haptics';
import { TabHeader } from '@/shared/components/AppBar';
import { IconButton } from '@/shared/components/IconButton';
import type { QueryResult } from '@/shared/components/QueryContent';
import { ScreenFrame } from '@/shared/components/ScreenFrame';

import { FloorSwitch } from './FloorSwitch';
import { LocationCard } from './LocationCard';
import { LocationPin } from './LocationPin';
import { MapCanvas } from './MapCanvas';
import { PositionDot, ZoneLabel } from './MapMarker';
import { MapSearchSheet } from './MapSearchSheet';
import { MapFallback, MapOfflineBanner, OutdatedMapList } from './MapStates';
import { PositionBar } from './PositionBar';
import { useMapPosition } from './useMapPosition';
import { useVenueLayout, type VenueLayout } from './useVenueLayout';

interface VenueMapBrowserProps {
  selection: LocationReference;
  onSelectionChange: (selection: LocationReference) => void;
}

/** While `isEnabled`, Android's back button calls `onBack` instead of leaving the screen. */
function useBackButton(isEnabled: boolean, onBack: () => void): void {
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [isEnabled, onBack]),
  );
}

function InteractiveMap({
  layout,
  query,
  selection,
  onSelectionChange,
}: VenueMapBrowserProps & { layout: VenueLayout; query: QueryResult<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const isNarrow = useIsNarrowLayout();
  const position = useMapPosition(layout);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [floorChoice, setFloorChoice] = useState<{ floorNumber: number; positionTime?: number } | null>(null);

  const selected = findLocation(layout.locations, selection);
  const focusPoints = useMemo(() => (selected ? [selected.pin] : null), [selected]);

  // A newly recorded position overrides an earlier choice of floor.
  const chosenFloorNumber = floorChoice?.positionTime === position?.recordedAt ? floorChoice?.floorNumber : undefined;
  const preferredFloorNumber = selected?.floor ?? chosenFloorNumber ?? position?.node.floor;
  const floor = layout.floors.find((candidate) => candidate.floor === preferredFloorNumber) ?? layout.floors[0];

  function showFloor(floorNumber: number): void {
    setFloorChoice({ floorNumber, positionTime: position?.recordedAt });
    onSelectionChange({});
  }

  function clearSelection(): void {
    if (selected) showFloor(selected.floor);
  }

  function selectLocation(location: MapLocation): void {
    playHaptic('selection');
    setIsSearchOpen(false);
    onSelectionChange(getLocationReference(location));
  }

  useBackButton(selected !== undefined, clearSelection);
  if (!floor) return null;

  const floorSwitch = (
    <FloorSwitch floorNumbers={layout.floors.map((entry) => entry.floor)} value={floor.floor} onChange={showFloor} />
  );
  const headerAction = (
    <>
      {!isNarrow && floorSwitch}
      <IconButton icon="magnify" label={t('map.search.placeholder')} onPress={() => setIsSearchOpen(true)} />
    </>
  );
  const clearButton = <IconButton icon="close" label={t('map.clearSelection')} onPress={clearSelection} />;
  const panel = (
    <View style={[styles.panel, { marginBottom: bottomInset + spacing.md }]}>
      {selected ? <LocationCard location={selected} /> : <PositionBar layout={layout} />}
    </View>
  );

  return (
    <ScreenFrame header={<TabHeader title={t('map.title')} action={headerAction} />}>
      <MapOfflineBanner query={query} />
      <MapCanvas
        floor={floor}
        focusPoints={focusPoints}
        panel={panel}
        controls={selected ? clearButton : isNarrow && floorSwitch}
      >
        {position?.node.floor === floor.floor && <PositionDot point={position.node} />}
        {layout.locations
          .filter((location) => location.floor === floor.floor)
          .map((location) =>
            location.type === 'zone' ? (
              <ZoneLabel key={`zone:${location.id}`} zone={location} />
            ) : (
              <LocationPin
                key={location.id}
                location={location}
                isSelected={location === selected}
                onPress={() => (location === selected ? clearSelection() : selectLocation(location))}
              />
            ),
          )}
      </MapCanvas>
      <MapSearchSheet
        isOpen={isSearchOpen}
        onClose={() => setIsSearchOpen(false)}
        layout={layout}
        floorNumber={floor.floor}
        onSelect={selectLocation}
      />
    </ScreenFrame>
  );
}

export function VenueMapBrowser(props: VenueMapBrowserProps): ReactElement {
  const { t } = useTranslation();
  const query = useVenueLayout();
  const layout = query.data;
  const header = <TabHeader title={t('map.title')} />;

  if (!layout) return <MapFallback header={header} query={query} />;
  if (!layout.isDrawable) {
    const locations = layout.locations.filter(({ type }) => type !== 'zone');
    return <OutdatedMapList header={header} query={query} locations={locations} />;
  }
  return <InteractiveMap layout={layout} query={query} {...props} />;
}

const styles = StyleSheet.create({ panel: { marginHorizontal: spacing.lg, marginTop: spacing.xs } });
