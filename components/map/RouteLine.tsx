import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { durations } from '@/constants/theme';
import { createLinePath } from '@/helpers/map/viewport';
import type { Point } from '@/helpers/map/walkwayGraph';
import { useAppTheme } from '@/hooks/useAppTheme';

import { useViewportTransform } from './MapCanvas';

const AnimatedPath = Animated.createAnimatedComponent(Path);
/** In points. The plan stays visible below the viewport, beside the controls and the panel's corners. */
const BOTTOM_OVERHANG = 80;
const STROKE_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** The path is computed in viewport points, so the stroke keeps its width and stays sharp at every zoom. */
export function RouteLine({ points }: { points: Point[] }): ReactElement {
  const { colors } = useAppTheme();
  const transform = useViewportTransform();
  const progress = useSharedValue(0);
  const path = useDerivedValue(() => createLinePath(points, transform.get(), progress.get()));
  const pathProps = useAnimatedProps(() => ({ d: path.get() }));

  useEffect(() => {
    progress.set(0);
    progress.set(withTiming(1, { duration: durations.route }));
  }, [progress, points]);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width="100%" height="100%">
        <AnimatedPath {...STROKE_PROPS} animatedProps={pathProps} stroke={colors.white} strokeWidth={13} />
        <AnimatedPath
          {...STROKE_PROPS}
          animatedProps={pathProps}
          stroke={colors.route}
          strokeWidth={8}
          testID="route-line"
        />
        <AnimatedPath
          {...STROKE_PROPS}
          animatedProps={pathProps}
          stroke={colors.white}
          strokeWidth={3}
          strokeDasharray="0.1 12"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { bottom: -BOTTOM_OVERHANG, pointerEvents: 'none' } });
