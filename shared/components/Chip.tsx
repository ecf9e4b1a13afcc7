import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { playHaptic } from '@/services/haptics';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** Defaults to `radio` when `isSelected` is given. Use `checkbox` for a toggle and `button` to open a menu. */
  role?: 'radio' | 'checkbox' | 'button';
  icon?: IconName;
  trailingIcon?: IconName;
  leading?: ReactNode;
  isDisabled?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  role = isSelected === undefined ? 'button' : 'radio',
  icon,
  trailingIcon,
  leading,
  isDisabled = false,
  'aria-label': ariaLabel = label,
}: ChipProps): ReactElement {
  const { colors } = useAppTheme();
  const unselectedForeground = isDisabled ? 'onSurfaceVariant' : 'onSurface';
  const foreground = isSelected ? 'onPrimary' : unselectedForeground;

  return (
    <PressableScale
      role={role}
      aria-label={ariaLabel}
      aria-checked={role === 'button' ? undefined : Boolean(isSelected)}
      disabled={isDisabled}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          { backgroundColor: colors.surface, borderColor: colors.outline },
          isDisabled && { backgroundColor: colors.outlineVariant, borderColor: colors.outlineVariant },
          isSelected && { backgroundColor: colors.primary, borderColor: colors.primary },
        ]}
      >
        {leading && <View style={styles.leading}>{leading}</View>}
        {icon && <Icon name={icon} size={18} color={foreground} />}
        <Text variant="smallStrong" color={foreground} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={18} color={foreground} />}
      </View>
    </PressableScale>
  );
}

interface ChipRowProps {
  children: ReactNode;
  /** Wraps onto more lines instead of scrolling sideways. */
  isWrapping?: boolean;
}

/** A scrolling row extends through the screen margin, so that chips leave at the screen's edge. */
export function ChipRow({ children, isWrapping = false }: ChipRowProps): ReactElement {
  if (isWrapping) {
    return <View style={styles.wrappingRow}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollingRow}
      contentContainerStyle={styles.scrollingContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, maxWidth: 280, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.field,
  },
  leading: { marginLeft: -6 },
  label: { flexShrink: 1 },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginVertical: -spacing.xs },
  scrollingRow: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  scrollingContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
