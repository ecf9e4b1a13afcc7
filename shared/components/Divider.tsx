import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useAppTheme } from '@/hooks/useAppTheme';

interface DividerProps {
  isDashed?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Divider({ isDashed = false, style }: DividerProps): ReactElement {
  const { colors } = useAppTheme();

  if (!isDashed) {
    return <View style={[{ height: 1, backgroundColor: colors.outlineVariant }, style]} />;
  }
  // iOS does not draw a dashed border on a single edge.
  return (
    <View aria-hidden style={style}>
      <Svg width="100%" height={2}>
        <Line x1="0" y1="1" x2="100%" y2="1" stroke={colors.outlineVariant} strokeWidth={2} strokeDasharray="6 4" />
      </Svg>
    </View>
  );
}
