import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durations, radii, sizes } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { Button } from '@/shared/components/Button';
import { Icon } from '@/shared/components/Icon';
import { PressableScale } from '@/shared/components/PressableScale';

const HIDDEN_CHECK_SCALE = 0.5;

interface PlanToggleProps {
  /** The name of the activity or event, for screen readers. */
  name: string;
  isPlanned: boolean;
  onPress: () => void;
  /** `filled` and `tonal` are labelled buttons. Use `tonal` beside another filled button. */
  variant?: 'round' | 'filled' | 'tonal';
}

/** A plus that turns into a check once the activity or event is in the plan. */
export function PlanToggle({ name, isPlanned, onPress, variant = 'round' }: PlanToggleProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const label = isPlanned ? t('plan.removeNamed', { name }) : t('plan.addNamed', { name });
  const checkStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isPlanned ? 1 : 0, { duration: durations.toggle }),
    transform: [{ scale: withTiming(isPlanned ? 1 : HIDDEN_CHECK_SCALE, { duration: durations.toggle }) }],
  }));

  if (variant !== 'round') {
    const addLabel = variant === 'filled' ? t('plan.addShort') : t('plan.add');
    return (
      <Button
        isCompact
        label={isPlanned ? t('plan.plannedShort') : addLabel}
        aria-label={label}
        icon={isPlanned ? 'check' : 'plus'}
        variant={isPlanned ? 'tonal' : variant}
        onPress={onPress}
      />
    );
  }
  return (
    <PressableScale
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.circle, { backgroundColor: colors.primaryContainer }]}
    >
      <Icon name="plus" color="onPrimaryContainer" />
      <Animated.View style={[styles.circle, styles.check, { backgroundColor: colors.primary }, checkStyle]}>
        <Icon name="check" color="onPrimary" />
      </Animated.View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  check: { position: 'absolute' },
});
