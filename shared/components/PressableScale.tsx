import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';

import { durations } from '@/constants/theme';

const PRESSED_SCALE_DELTA = 0.03;
const PRESSED_OPACITY_DELTA = 0.15;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface PressableScaleProps extends Omit<PressableProps, 'style' | 'children' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it shrinks and dims while pressed, and only dims under Reduce Motion. */
export function PressableScale({ style, ...props }: PressableScaleProps): ReactElement {
  const scaleDelta = useReducedMotion() ? 0 : PRESSED_SCALE_DELTA;
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - pressProgress.get() * PRESSED_OPACITY_DELTA,
    transform: [{ scale: 1 - pressProgress.get() * scaleDelta }],
  }));

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => pressProgress.set(withTiming(1, { duration: durations.press }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: durations.press }))}
      style={[style, pressStyle]}
      {...props}
    />
  );
}
