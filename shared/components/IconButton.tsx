import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorToken, radii, sizes, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const MAX_BADGE_COUNT = 9;

interface IconButtonColors {
  foreground: ColorToken;
  background?: ColorToken;
}

const VARIANT_COLORS = {
  surface: { background: 'surface', foreground: 'onSurface' },
  tonal: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  filled: { background: 'primary', foreground: 'onPrimary' },
  plain: { foreground: 'onSurfaceVariant' },
  onGradient: { background: 'primaryGradientEnd', foreground: 'white' },
} satisfies Record<string, IconButtonColors>;

export interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  badgeCount?: number;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  badgeCount = 0,
  isDisabled = false,
  isBusy = false,
  style,
  testID,
}: IconButtonProps): ReactElement {
  const { colors, shadows } = useAppTheme();
  const { foreground, background }: IconButtonColors = VARIANT_COLORS[variant];

  return (
    <PressableScale
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      testID={testID}
      style={[
        styles.button,
        background && { backgroundColor: colors[isDisabled ? 'outlineVariant' : background] },
        variant === 'surface' && !isDisabled && { boxShadow: shadows.card },
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        <Icon name={icon} color={isDisabled ? 'outline' : foreground} />
      )}
      {badgeCount > 0 && (
        <View aria-hidden style={[styles.badge, { backgroundColor: colors.error }]}>
          <Text variant="captionStrong" color="onError" maxFontSizeMultiplier={1.2}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
