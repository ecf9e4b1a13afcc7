import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { radii, sizes, spacing } from '@/constants/theme';
import type { MapLocation } from '@/helpers/map/locations';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useFormatters } from '@/hooks/useFormatters';
import { Appear } from '@/shared/components/Appear';
import { toIconName } from '@/shared/components/toIconName';
import { PressableScale } from '@/shared/components/PressableScale';
import { Text } from '@/shared/components/Text';

import { getPinColor } from './locationStyle';
import { useViewportTransform } from './MapCanvas';
import { MapMarker } from './MapMarker';

const PIN_SIZE = 34;
const SELECTED_PIN_SIZE = 52;
const PIN_SHADOW = '0 2px 6px rgba(18,52,59,0.3)';

/** Names fade in between these scales, in points per map unit. */
const NAME_FADE_SCALES = [0.6, 0.68];

/** The floor plans already show a symbol for every other type. */
const PINNED_TYPES: MapLocation['type'][] = ['station', 'exit', 'meeting-point'];

function PinHead({ location, isSelected }: { location: MapLocation; isSelected: boolean }): ReactElement {
  const { colors } = useAppTheme();
  const color = getPinColor(location);
  const icon = toIconName(location.icon);

  if (!isSelected) {
    return (
      <View style={[styles.head, { backgroundColor: colors.white }]}>
        <MaterialCommunityIcons aria-hidden name={icon} size={20} color={color} />
      </View>
    );
  }
  return (
    <Appear effect="spring" style={styles.selectedPin}>
      <View style={[styles.tail, { backgroundColor: colors.white }]} />
      <View style={[styles.head, styles.selectedHead, { backgroundColor: color, borderColor: colors.white }]}>
        <MaterialCommunityIcons aria-hidden name={icon} size={26} color={colors.white} />
      </View>
    </Appear>
  );
}

function PinName({ name, isSelected }: { name: string; isSelected: boolean }): ReactElement {
  const { colors } = useAppTheme();
  const transform = useViewportTransform();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(transform.get().scale, NAME_FADE_SCALES, [0, 1], 'clamp'),
  }));
  const marginTop = isSelected ? SELECTED_PIN_SIZE / 2 + spacing.sm : PIN_SIZE / 2 + spacing.xs;

  return (
    <Animated.View aria-hidden style={[styles.name, { marginTop, backgroundColor: colors.white }, fadeStyle]}>
      <Text variant="captionStrong" color="ink" align="center" numberOfLines={2} maxFontSizeMultiplier={1}>
        {name}
      </Text>
    </Animated.View>
  );
}

interface LocationPinProps {
  location: MapLocation;
  isSelected?: boolean;
  /** Without it the pin only marks the end of a route, and has no name. */
  onPress?: () => void;
}

export function LocationPin({ location, isSelected = false, onPress }: LocationPinProps): ReactElement {
  const { localize } = useFormatters();
  const name = localize(location.name);
  const head = (isSelected || PINNED_TYPES.includes(location.type)) && (
    <PinHead location={location} isSelected={isSelected} />
  );

  return (
    <MapMarker point={location.pin} isRaised={isSelected}>
      {onPress ? (
        <>
          <PressableScale aria-label={name} aria-expanded={isSelected} onPress={onPress} style={styles.target}>
            {head}
          </PressableScale>
          <PinName name={name} isSelected={isSelected} />
        </>
      ) : (
        <View accessible role="img" aria-label={name} style={styles.target}>
          {head}
        </View>
      )}
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  target: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  head: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    boxShadow: PIN_SHADOW,
  },
  selectedPin: { alignItems: 'center' },
  selectedHead: { width: SELECTED_PIN_SIZE, height: SELECTED_PIN_SIZE, borderWidth: 3 },
  tail: { position: 'absolute', bottom: -4, width: 14, height: 14, borderRadius: 2, transform: [{ rotate: '45deg' }] },
  name: {
    position: 'absolute',
    top: '50%',
    maxWidth: 126,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: spacing.sm,
    pointerEvents: 'none',
  },
});
