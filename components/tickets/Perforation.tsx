import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { Divider } from '@/shared/components/Divider';

const END_WIDTH = 14;
const HEIGHT = 22;
const LEFT_END_PATH = 'M0 0H14V22H0V21A10 10 0 0 0 0 1Z';
const RIGHT_END_PATH = 'M14 0H0V22H14V21A10 10 0 0 1 14 1Z';

/** The tear line between two surface-coloured parts of a ticket. Its notches are transparent. */
export function Perforation(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={styles.strip}>
      <Svg width={END_WIDTH} height={HEIGHT}>
        <Path d={LEFT_END_PATH} fill={colors.surface} />
      </Svg>
      <View style={[styles.middle, { backgroundColor: colors.surface }]}>
        <Divider isDashed />
      </View>
      <Svg width={END_WIDTH} height={HEIGHT}>
        <Path d={RIGHT_END_PATH} fill={colors.surface} />
      </Svg>
    </View>
  );
}

// The negative margins hide seams at fractional pixel positions.
const styles = StyleSheet.create({
  strip: { flexDirection: 'row', height: HEIGHT, marginVertical: -1 },
  middle: { flex: 1, justifyContent: 'center', marginHorizontal: -1, paddingHorizontal: spacing.xs },
});
