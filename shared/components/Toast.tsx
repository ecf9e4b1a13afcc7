import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { type ColorToken, radii, sizes, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { announceMessage } from '@/services/announcements';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const TOAST_DURATION_MS = 4000;

const TONE_ICONS = {
  success: { name: 'check-circle', color: 'inverseSuccess' },
  error: { name: 'alert-circle', color: 'inverseError' },
  info: { name: 'information', color: 'inversePrimary' },
} satisfies Record<string, { name: IconName; color: ColorToken }>;

interface ToastOptions {
  message: string;
  tone?: keyof typeof TONE_ICONS;
  action?: { label: string; onPress: () => void };
}

/** An open `BottomSheet` covers the toast, so a sheet shows its own errors in a `Banner`. */
export function showToast(options: ToastOptions): void {
  Toast.show({ type: 'message', props: options });
  announceMessage(options.message);
}

function ToastMessage({ message, tone = 'success', action }: ToastOptions): ReactElement {
  const { colors, shadows } = useAppTheme();
  return (
    <View role="status" style={[styles.toast, { backgroundColor: colors.inverseSurface, boxShadow: shadows.overlay }]}>
      <Icon {...TONE_ICONS[tone]} />
      <Text variant="smallStrong" color="inverseOnSurface" style={styles.message}>
        {message}
      </Text>
      {action && (
        <PressableScale
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
          style={styles.action}
        >
          <Text variant="smallStrong" color="inversePrimary">
            {action.label}
          </Text>
        </PressableScale>
      )}
    </View>
  );
}

const toastConfig: ToastConfig = {
  message: ({ isVisible, props }) => isVisible && <ToastMessage {...props} />,
};

/** Mounted once, after the navigator. */
export function ToastHost(): ReactElement {
  const tabBarHeight = useSafeAreaInsets().bottom + sizes.tabBar;

  // The library's `avoidKeyboard` works only on iOS, and an edge-to-edge Android window does not resize.
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-tabBarHeight} style={styles.host}>
      <View style={styles.areaAboveKeyboard}>
        <Toast
          config={toastConfig}
          type="message"
          position="bottom"
          bottomOffset={tabBarHeight + spacing.xl}
          avoidKeyboard={false}
          visibilityTime={TOAST_DURATION_MS}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  host: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  areaAboveKeyboard: { flex: 1, pointerEvents: 'box-none' },
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    marginHorizontal: spacing.lg,
    paddingHorizontal: 14,
    borderRadius: radii.button,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
