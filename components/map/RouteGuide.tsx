import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MapLocation } from '@/helpers/map/locations';
import { createRouteSteps, type RouteStep } from '@/helpers/map/routeSteps';
import type { Route } from '@/helpers/map/shortestPath';
import { getWalkingMinutes } from '@/helpers/map/walkingTime';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatters } from '@/hooks/useFormatters';
import { playHaptic } from '@/services/haptics';
import { Button } from '@/shared/components/Button';

import { DirectionsPanel } from './DirectionsPanel';
import { FloorSwitch } from './FloorSwitch';
import { LocationPin } from './LocationPin';
import { MapCanvas } from './MapCanvas';
import { PositionDot, RouteEndDot } from './MapMarker';
import { RouteLine } from './RouteLine';
import { RouteStepRow } from './RouteStepRow';
import { useRecordPosition, type KnownPosition } from './useMapPosition';
import type { VenueLayout } from './useVenueLayout';

interface RouteGuideProps {
  layout: VenueLayout;
  route: Route;
  origin: KnownPosition;
  destination: MapLocation;
  title: string;
  stepFreeSwitch: ReactNode;
  onPickPosition: () => void;
}

interface RouteView {
  route: Route;
  floorNumber: number;
  step?: RouteStep;
}

/** Draws one floor of the route at a time. Pressing a step moves the map to it. */
export function RouteGuide({
  layout,
  route,
  origin,
  destination,
  title,
  stepFreeSwitch,
  onPickPosition,
}: RouteGuideProps): ReactElement | null {
  const { t } = useTranslation();
  const { localize } = useFormatters();
  const navigation = useNavigation();
  const recordPosition = useRecordPosition();
  const [chosenView, setChosenView] = useState<RouteView>();

  // A new route resets the view without a remount, which would move a screen reader's focus off the step-free switch.
  const view: RouteView = chosenView?.route === route ? chosenView : { route, floorNumber: origin.node.floor };
  const { floorNumber } = view;
  const steps = useMemo(() => createRouteSteps(layout, route), [layout, route]);
  const legs = useMemo(() => route.legs.filter((leg) => leg.floor === floorNumber), [route, floorNumber]);
  const focusPoints = useMemo(() => {
    const pins = [origin.location, destination].filter(({ floor }) => floor === floorNumber).map(({ pin }) => pin);
    return view.step?.points ?? [...legs.flatMap((leg) => leg.nodes), ...pins];
  }, [view.step, legs, origin.location, destination, floorNumber]);

  const minutes = getWalkingMinutes(route.cost, layout.metersPerUnit);
  const summary = t('map.directions.summary', { name: localize(origin.location.name), minutes });
  useAnnouncement(summary);

  const floor = layout.floors.find((candidate) => candidate.floor === floorNumber);
  if (!floor) return null;

  const highlightedStep = view.step ?? steps.find((step) => step.floor === floorNumber);
  const floorNumbers = [...new Set(route.legs.map((leg) => leg.floor))].sort((left, right) => left - right);
  const legEnds = legs.flatMap(({ nodes }) => nodes.filter((_, index) => index === 0 || index === nodes.length - 1));

  function showStep(step: RouteStep): void {
    playHaptic('selection');
    setChosenView({ route, floorNumber: step.floor, step: step === view.step ? undefined : step });
  }

  function confirmArrival(): void {
    playHaptic('success');
    navigation.goBack();
    recordPosition(destination);
  }

  const panel = (
    <DirectionsPanel hasSteps destination={destination} title={title} subtitle={summary}>
      <View>
        {floorNumbers.length > 1 && stepFreeSwitch}
        {steps.map((step, index) => (
          <RouteStepRow
            key={index}
            step={step}
            destinationName={localize(destination.name)}
            isHighlighted={step === highlightedStep}
            onPress={() => showStep(step)}
          />
        ))}
      </View>
      <Button icon="check" label={t('map.directions.confirmArrival')} onPress={confirmArrival} />
      <Button variant="text" label={t('map.directions.changeStart')} onPress={onPickPosition} />
    </DirectionsPanel>
  );
  const floorSwitch = floorNumbers.length > 1 && (
    <FloorSwitch
      floorNumbers={floorNumbers}
      value={floorNumber}
      onChange={(value) => setChosenView({ route, floorNumber: value })}
    />
  );

  return (
    <MapCanvas floor={floor} focusPoints={focusPoints} panel={panel} controls={floorSwitch}>
      {legs.map(({ nodes }) => (
        <RouteLine key={nodes[0]?.id} points={nodes} />
      ))}
      {legEnds.map((node) =>
        node.id === origin.node.id ? (
          <PositionDot key={node.id} point={node} />
        ) : (
          <RouteEndDot key={node.id} point={node} />
        ),
      )}
      {origin.node.floor === floorNumber && <LocationPin location={origin.location} />}
      {destination.floor === floorNumber && <LocationPin location={destination} isSelected />}
    </MapCanvas>
  );
}
