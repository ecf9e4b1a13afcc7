import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAvatarImage } from '@/constants/artwork';
import { type ColorToken, radii } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

import { IconTile } from './Icon';
import { Text } from './Text';

const RING_WIDTH = 2;
const STACK_OVERLAP_RATIO = 0.3;

interface AvatarProps {
  /** A person without one gets a neutral figure. */
  avatarId: string | null | undefined;
  size?: number;
  ringColor?: ColorToken;
}

export function Avatar({ avatarId, size = 40, ringColor }: AvatarProps): ReactElement {
  const { colors } = useAppTheme();
  const source = avatarId ? getAvatarImage(avatarId) : undefined;
  const imageSize = ringColor ? size - 2 * RING_WIDTH : size;

  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size }, ringColor && { backgroundColor: colors[ringColor] }]}
    >
      {source ? (
        <Image
          source={source}
          accessibilityLabel=""
          style={{ width: imageSize, height: imageSize, borderRadius: imageSize / 2 }}
        />
      ) : (
        <IconTile icon="account" size={imageSize} isRound />
      )}
    </View>
  );
}

interface AvatarStackProps {
  avatarIds: readonly AvatarProps['avatarId'][];
  size?: number;
  maxCount?: number;
  ringColor?: ColorToken;
}

export function AvatarStack({
  avatarIds,
  size = 34,
  maxCount = 4,
  ringColor = 'surface',
}: AvatarStackProps): ReactElement {
  const { colors } = useAppTheme();
  const visibleIds = avatarIds.length > maxCount ? avatarIds.slice(0, maxCount - 1) : avatarIds;
  const hiddenCount = avatarIds.length - visibleIds.length;
  const overlap = size * STACK_OVERLAP_RATIO;

  return (
    <View aria-hidden style={[styles.stack, { paddingLeft: overlap }]}>
      {visibleIds.map((avatarId, index) => (
        <View key={index} style={{ marginLeft: -overlap }}>
          <Avatar avatarId={avatarId} size={size} ringColor={ringColor} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <View
          style={[
            styles.circle,
            { width: size, height: size, marginLeft: -overlap },
            { borderWidth: RING_WIDTH, borderColor: colors[ringColor], backgroundColor: colors.primaryContainer },
          ]}
        >
          <Text variant="captionStrong" tone="primary" allowFontScaling={false}>{`+${hiddenCount}`}</Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  stack: { flexDirection: 'row' },
});
