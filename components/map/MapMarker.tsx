import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { radii } from '@/constants/theme';
import type { MapLocation } from '@/helpers/map/locations';
import type { Point } from '@/helpers/map/walkwayGraph';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useFormatters } from '@/hooks/useFormatters';
import { Text } from '@/shared/components/Text';

import { getPinColor } from './locationStyle';
import { useViewportTransform } from './MapCanvas';

const MARKER_SIZE = 200;
const POSITION_COLOR = '#1A60AF';
const POSITION_HALO_COLOR = 'rgba(26,96,175,0.25)';

interface MapMarkerProps {
  point: Point;
  isRaised?: boolean;
  children: ReactNode;
}

/** Centres its children on a map point. */
export function MapMarker({ point: { x, y }, isRaised = false, children }: MapMarkerProps): ReactElement {
  const transform = useViewportTransform();
  const positionStyle = useAnimatedStyle(() => {
    const { scale, offsetX, offsetY } = transform.get();
    return { transform: [{ translateX: x * scale + offsetX }, { translateY: y * scale + offsetY }] };
  });
  return (
    <Animated.View pointerEvents="box-none" style={[styles.marker, isRaised && styles.raised, positionStyle]}>
      {children}
    </Animated.View>
  );
}

export function ZoneLabel({ zone }: { zone: MapLocation }): ReactElement {
  const { colors } = useAppTheme();
  const { localize } = useFormatters();
  return (
    <MapMarker point={zone.pin}>
      <View style={[styles.zoneLabel, { backgroundColor: getPinColor(zone), borderColor: colors.white }]}>
        <Text variant="captionStrong" color="white" numberOfLines={1} maxFontSizeMultiplier={1}>
          {localize(zone.name)}
        </Text>
      </View>
    </MapMarker>
  );
}

export function PositionDot({ point }: { point: Point }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <MapMarker point={point}>
      <View testID="position-dot" style={styles.halo}>
        <View style={[styles.dot, { borderColor: colors.white }]} />
      </View>
    </MapMarker>
  );
}

export function RouteEndDot({ point }: { point: Point }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <MapMarker point={point}>
      <View style={[styles.dot, styles.endDot, { borderColor: colors.white, backgroundColor: colors.route }]} />
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    top: -MARKER_SIZE / 2,
    left: -MARKER_SIZE / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: { zIndex: 1 },
  zoneLabel: {
    paddingHorizontal: 9,
    paddingVertical: 2,
    borderWidth: 2,
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
  halo: { padding: 9, borderRadius: radii.pill, backgroundColor: POSITION_HALO_COLOR, pointerEvents: 'none' },
  dot: { width: 22, height: 22, borderWidth: 3, borderRadius: radii.pill, backgroundColor: POSITION_COLOR },
  endDot: { width: 18, height: 18, pointerEvents: 'none' },
});
