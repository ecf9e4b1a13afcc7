import type { ReactElement } from 'react';
import { ActivityIndicator, Keyboard, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorToken, radii, sizes, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface ButtonColors {
  foreground: ColorToken;
  background?: ColorToken;
  border?: ColorToken;
}

const VARIANT_COLORS = {
  filled: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  outlined: { border: 'outline', foreground: 'onPrimaryContainer' },
  text: { foreground: 'onPrimaryContainer' },
  surface: { background: 'surface', foreground: 'onSurface' },
  mino: { background: 'mino', foreground: 'onMino' },
  danger: { background: 'error', foreground: 'onError' },
  dangerTonal: { background: 'errorContainer', foreground: 'error' },
  dangerText: { foreground: 'error' },
  onGradient: { background: 'white', foreground: 'primaryGradientEnd' },
  onGradientOutlined: { border: 'white', foreground: 'white' },
  onMino: { background: 'ink', foreground: 'white' },
} satisfies Record<string, ButtonColors>;

export type ButtonVariant = keyof typeof VARIANT_COLORS;

function getButtonColors(variant: ButtonVariant, isDisabled: boolean): ButtonColors {
  const variantColors: ButtonColors = VARIANT_COLORS[variant];
  if (!isDisabled) {
    return variantColors;
  }
  const hasContainer = variantColors.background ?? variantColors.border;
  return { foreground: 'onSurfaceVariant', background: hasContainer && 'outlineVariant' };
}

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { foreground, background, border } = getButtonColors(variant, isDisabled && !isBusy);

  function handlePress(): void {
    // Android sends no event for a keyboard that stays open, so the next screen would not make room for it.
    Keyboard.dismiss();
    onPress();
  }

  return (
    <PressableScale
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1.5, borderColor: colors[border] },
        style,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && icon && <Icon name={icon} size={isCompact ? 18 : 22} color={foreground} />}
      <Text variant={isCompact ? 'smallStrong' : 'bodyStrong'} color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  compact: { gap: 6, minHeight: sizes.touchTarget, paddingHorizontal: 14, borderRadius: radii.field },
  label: { flexShrink: 1 },
});
