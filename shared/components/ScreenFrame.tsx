import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useBottomInset } from '@/hooks/useBottomInset';

import { Gradient } from './Gradient';

export interface ScreenFrameProps {
  /** Stays above the content: an `AppBar` or a `TabHeader`. */
  header?: ReactNode;
  /** Stays on a raised bar below the content and above the keyboard. */
  footer?: ReactNode;
  /** Removes the top inset and the content's margins, for artwork that reaches the screen's edges. */
  isFullBleed?: boolean;
  children?: ReactNode;
}

/** Returns the margins that keep a screen's content clear of its footer, the tab bar and the system bar. */
export function useContentPadding({ footer, isFullBleed }: ScreenFrameProps): ViewStyle {
  const bottomInset = useBottomInset();
  if (isFullBleed) {
    return { paddingBottom: footer ? radii.bar : 0 };
  }
  return {
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: (footer ? radii.bar : bottomInset) + spacing.lg,
  };
}

export function ScreenFrame({ header, footer, isFullBleed = false, children }: ScreenFrameProps): ReactElement {
  const { colors, shadows } = useAppTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();

  // An edge-to-edge Android window does not resize for the keyboard, so both platforms need the padding.
  return (
    <Gradient variant="background" style={styles.fill}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={footer ? -bottomInset : 0}
        style={[styles.fill, !isFullBleed && { paddingTop: insets.top }]}
      >
        {header}
        {children}
        {footer ? (
          <View
            style={[
              styles.footer,
              { paddingBottom: bottomInset + spacing.md, backgroundColor: colors.surface, boxShadow: shadows.bar },
            ]}
          >
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: {
    gap: spacing.sm,
    marginTop: -radii.bar,
    paddingTop: 14,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.bar,
    borderTopRightRadius: radii.bar,
  },
});
