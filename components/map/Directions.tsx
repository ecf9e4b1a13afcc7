import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findLocation, type LocationReference, type MapLocation } from '@/helpers/map/locations';
import { isPositionStale } from '@/helpers/map/positionAge';
import { findRoute } from '@/helpers/map/shortestPath';
import { useGetEvent } from '@/hooks/apis/events/useGetEvent';
import { useFormatters } from '@/hooks/useFormatters';
import { AppBar } from '@/shared/components/AppBar';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { UnavailableState } from '@/shared/components/QueryContent';
import { Screen } from '@/shared/components/Screen';
import { ScreenFrame } from '@/shared/components/ScreenFrame';
import { SwitchRow } from '@/shared/components/SelectionRows';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsStepFreeRoutePreferred, stepFreeRoutePreferenceChanged } from '@/store/preferencesSlice';

import { DirectionsPanel } from './DirectionsPanel';
import { LocationPin } from './LocationPin';
import { useLocationCaption } from './LocationRow';
import { MapCanvas } from './MapCanvas';
import { MapFallback, MapOfflineBanner, OutdatedMapList } from './MapStates';
import { PositionPrompt } from './PositionPrompt';
import { PositionSheet } from './PositionSheet';
import { RouteGuide } from './RouteGuide';
import { useMapPosition } from './useMapPosition';
import { useVenueLayout, type VenueLayout } from './useVenueLayout';

interface RoutePlannerProps {
  layout: VenueLayout;
  destination: MapLocation;
  title: string;
}

function RoutePlanner({ layout, destination, title }: RoutePlannerProps): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isStepFree = useAppSelector(selectIsStepFreeRoutePreferred);
  const position = useMapPosition(layout);
  const caption = useLocationCaption(destination);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The age of the position is judged once, so that a route does not vanish during the walk.
  const [openedAt] = useState(() => Date.now());

  const origin = position && !isPositionStale(position.recordedAt, openedAt) ? position : null;
  const route = useMemo(
    () => origin && findRoute(layout.graph, origin.node.id, destination.nodeId, { isStepFree }),
    [layout.graph, origin, destination.nodeId, isStepFree],
  );
  const destinationPoints = useMemo(() => [destination.pin], [destination]);
  const hasArrived = origin?.node.id === destination.nodeId;

  const floor = layout.floors.find((candidate) => candidate.floor === destination.floor);
  if (!floor) return null;

  const openSheet = (): void => setIsSheetOpen(true);
  const stepFreeSwitch = (
    <SwitchRow
      icon="wheelchair-accessibility"
      tone="neutral"
      title={t('map.directions.stepFree')}
      isChecked={isStepFree}
      onChange={(isChecked) => dispatch(stepFreeRoutePreferenceChanged(isChecked))}
    />
  );
  const panelWithoutRoute = (
    <DirectionsPanel destination={destination} title={title} subtitle={caption}>
      {!origin && <PositionPrompt stalePosition={position} onPickPosition={openSheet} />}
      {hasArrived && <Banner tone="success" message={t('map.directions.arrived')} />}
      {origin && !route && <Banner tone="warning" message={t('map.directions.noStepFreeRoute')} />}
      {origin && !route && stepFreeSwitch}
      {origin && <Button variant="tonal" label={t('map.directions.changeStart')} onPress={openSheet} />}
    </DirectionsPanel>
  );

  return (
    <>
      {origin && route && !hasArrived ? (
        <RouteGuide
          layout={layout}
          route={route}
          origin={origin}
          destination={destination}
          title={title}
          stepFreeSwitch={stepFreeSwitch}
          onPickPosition={openSheet}
        />
      ) : (
        <MapCanvas floor={floor} focusPoints={destinationPoints} panel={panelWithoutRoute}>
          <LocationPin location={destination} isSelected />
        </MapCanvas>
      )}
      <PositionSheet
        locations={layout.locations}
        hasScanButton={position !== null}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

function EventRoutePlanner({ eventId, title, ...props }: RoutePlannerProps & { eventId: string }): ReactElement {
  const { localize } = useFormatters();
  const { data: event } = useGetEvent(eventId);
  return <RoutePlanner {...props} title={event ? localize(event.title) : title} />;
}

export function Directions({ eventId, ...reference }: LocationReference & { eventId?: string }): ReactElement {
  const { t } = useTranslation();
  const { localize } = useFormatters();
  const navigation = useNavigation();
  const query = useVenueLayout();
  const layout = query.data;
  const destination = layout && findLocation(layout.locations, reference);
  const header = <AppBar title={t('map.directions.title')} />;

  if (!layout) return <MapFallback header={header} query={query} />;
  if (!destination) {
    return (
      <Screen header={header}>
        <UnavailableState />
      </Screen>
    );
  }
  if (!layout.isDrawable) return <OutdatedMapList header={header} query={query} locations={[destination]} />;

  const plannerProps = { layout, destination, title: localize(destination.name) };
  const scanButton = (
    <IconButton icon="qrcode-scan" label={t('map.position.scan')} onPress={() => navigation.navigate('SignScanner')} />
  );
  return (
    <ScreenFrame header={<AppBar title={t('map.directions.title')} action={scanButton} />}>
      <MapOfflineBanner query={query} />
      {eventId ? <EventRoutePlanner eventId={eventId} {...plannerProps} /> : <RoutePlanner {...plannerProps} />}
    </ScreenFrame>
  );
}
