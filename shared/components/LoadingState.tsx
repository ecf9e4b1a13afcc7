import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { durations, radii, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

import { SkeletonCards } from './Skeleton';

export const SPINNER_DELAY_MS = 400;
const PULSE_MIN_OPACITY = 0.5;

function Pulse({ children }: { children: ReactNode }): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE_MIN_OPACITY, { duration: durations.pulse / 2 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View aria-hidden style={[styles.skeleton, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

/** Renders nothing for `SPINNER_DELAY_MS`, then a spinner over `children`, a skeleton of the content. */
export function LoadingState({ children = <SkeletonCards /> }: { children?: ReactNode }): ReactElement | null {
  const { t } = useTranslation();
  const { colors, shadows } = useAppTheme();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) {
    return null;
  }
  return (
    <View style={styles.state}>
      <Pulse>{children}</Pulse>
      <View style={styles.overlay}>
        <View
          accessible
          role="progressbar"
          aria-label={t('ui.loading')}
          style={[styles.spinner, { backgroundColor: colors.surface, boxShadow: shadows.overlay }]}
        >
          <ActivityIndicator aria-hidden color={colors.primary} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { minHeight: 72 },
  skeleton: { gap: spacing.md },
  overlay: { ...StyleSheet.absoluteFill, maxHeight: 360, alignItems: 'center', justifyContent: 'center' },
  spinner: { padding: 14, borderRadius: radii.pill },
});
