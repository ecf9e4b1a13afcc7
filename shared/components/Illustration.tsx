import { Image, type ImageStyle } from 'expo-image';
import type { ReactElement } from 'react';
import { type DimensionValue, type StyleProp, StyleSheet, View } from 'react-native';

import { getStationPortrait, getZoneScene, type IllustrationName, illustrations } from '@/constants/artwork';
import { radii, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

const DECORATIVE_IMAGE_PROPS = { accessible: false, accessibilityLabel: '' };

interface IllustrationProps {
  name: IllustrationName;
  /** The height follows from the artwork's aspect ratio. */
  width?: DimensionValue;
  style?: StyleProp<ImageStyle>;
}

export function Illustration({ name, width = '100%', style }: IllustrationProps): ReactElement {
  const { source, aspectRatio } = illustrations[name];
  return <Image {...DECORATIVE_IMAGE_PROPS} source={source} style={[{ width, aspectRatio }, style]} />;
}

export function Logo({ width = 164 }: { width?: number }): ReactElement {
  const { dark } = useAppTheme();
  return (
    <View accessible role="img" aria-label="Minikent">
      <Illustration name={dark ? 'logo-lockup-dark' : 'logo-lockup'} width={width} />
    </View>
  );
}

/** The city skyline on a sky, for the top of a card. */
export function Skyline(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.skyline, { backgroundColor: colors.sky }]}>
      <Illustration name="skyline-strip" />
    </View>
  );
}

interface StationPortraitProps {
  activityId: string;
  zoneId: string;
  size?: number;
}

export function StationPortrait({ activityId, zoneId, size = 88 }: StationPortraitProps): ReactElement {
  return (
    <Image
      {...DECORATIVE_IMAGE_PROPS}
      source={getStationPortrait(activityId, zoneId)}
      style={[styles.portrait, { width: size, height: size }]}
    />
  );
}

interface ZoneSceneProps {
  zoneId: string;
  height: number;
  style?: StyleProp<ImageStyle>;
}

/** Fills the width and crops mostly sky, so that the characters stay in view. */
export function ZoneScene({ zoneId, height, style }: ZoneSceneProps): ReactElement {
  return (
    <Image
      {...DECORATIVE_IMAGE_PROPS}
      source={getZoneScene(zoneId)}
      contentPosition={{ top: '75%', left: '50%' }}
      style={[{ width: '100%', height }, style]}
    />
  );
}

const styles = StyleSheet.create({
  skyline: { paddingTop: spacing.md },
  portrait: { borderRadius: radii.field },
});
