import { type ReactElement, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';

import { durations } from '@/constants/theme';

const SPRING_START_SCALE = 0.9;

interface AppearProps extends ViewProps {
  effect?: 'fade' | 'spring';
}

/** Animates its children in on mount. Reanimated skips the animation under Reduce Motion. */
export function Appear({ effect = 'fade', style, ...props }: AppearProps): ReactElement {
  const opacity = useSharedValue(0);
  const scale = useSharedValue(effect === 'spring' ? SPRING_START_SCALE : 1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get(), transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    opacity.set(withTiming(1, { duration: durations.fade }));
    scale.set(withSpring(1, { dampingRatio: 0.5 }));
  }, [opacity, scale]);

  return <Animated.View style={[style, animatedStyle]} {...props} />;
}
