import Sheet, {
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { IllustrationName } from '@/constants/artwork';
import { durations, radii, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useFocusedInputScroll } from '@/hooks/useFocusedInputScroll';
import { useIsScreenFocused } from '@/hooks/useIsScreenFocused';
import { useModalQueue } from '@/hooks/useModalQueue';

import { Appear } from './Appear';
import { Illustration } from './Illustration';
import { Text } from './Text';

const SLIDE_ANIMATION = { duration: durations.sheet, easing: Easing.out(Easing.cubic) };
/** Leaves taps and sideways swipes to the controls inside the sheet. */
const DRAG_THRESHOLDS: [number, number] = [-8, 8];
const ILLUSTRATION_WIDTH_PER_WINDOW_HEIGHT = 0.24;
const CLOSED_INDEX = -1;
const FULL_HEIGHT_SNAP_POINTS = ['100%'];

const DismissContext = createContext<(() => void) | undefined>(undefined);

// The library's own backdrop, background and handle carry English screen reader labels.
function Backdrop({ animatedIndex }: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const dismiss = use(DismissContext);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.get() + 1) }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, fadeStyle]}>
      {dismiss && <Pressable role="button" aria-label={t('ui.dismissSheet')} onPress={dismiss} style={styles.fill} />}
    </Animated.View>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  const { colors } = useAppTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

function Handle(): ReactElement {
  const { colors } = useAppTheme();
  return <View style={[styles.handle, { backgroundColor: colors.outlineVariant }]} />;
}

export interface BottomSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  message?: string;
  /** Shown above the title, and centres the title and the message. */
  illustration?: IllustrationName;
  /** Names a sheet that has no `title`. */
  'aria-label'?: string;
  isDismissible?: boolean;
  /** Keeps the height constant while the content changes, as in a filtered list. */
  isFullHeight?: boolean;
  children?: ReactNode;
}

/**
 * The native modal keeps the React context, confines the screen reader and receives Android's back button.
 * It unmounts as soon as `isOpen` is false, because iOS cannot present another modal during a dismissal.
 */
export function BottomSheet(props: BottomSheetProps): ReactElement | null {
  // A link can open another screen, and on iOS the modal would stay above it.
  const isScreenFocused = useIsScreenFocused();
  const isPresented = useModalQueue(props.isOpen && isScreenFocused);
  return isPresented ? <OpenBottomSheet {...props} /> : null;
}

function OpenBottomSheet({
  onClose,
  title,
  message,
  illustration,
  'aria-label': ariaLabel = title,
  isDismissible = true,
  isFullHeight = false,
  children,
}: BottomSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const sheetRef = useRef<Sheet>(null);
  const inputScrollProps = useFocusedInputScroll();
  const [isClosing, setIsClosing] = useState(false);
  const finishClosing = useEffectEvent(() => onClose());
  const align = illustration ? 'center' : undefined;

  // The library skips `onClose` when a layout change, such as the keyboard hiding, interrupts the closing animation.
  // The invisible modal would then block every touch.
  useEffect(() => {
    if (isClosing) {
      const timer = setTimeout(() => finishClosing(), durations.sheet);
      return () => clearTimeout(timer);
    }
  }, [isClosing]);

  const dismiss = () => {
    if (isDismissible) {
      setIsClosing(true);
      sheetRef.current?.close();
    }
  };

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={ariaLabel} onRequestClose={dismiss}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.fill}>
        <GestureHandlerRootView style={styles.fill} onAccessibilityEscape={dismiss}>
          <DismissContext value={isDismissible ? dismiss : undefined}>
            <Sheet
              ref={sheetRef}
              onClose={onClose}
              onAnimate={(_fromIndex, toIndex) => setIsClosing(toIndex === CLOSED_INDEX)}
              enablePanDownToClose={isDismissible}
              enableDynamicSizing={!isFullHeight}
              snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
              topInset={insets.top + spacing.xl}
              animationConfigs={SLIDE_ANIMATION}
              activeOffsetY={DRAG_THRESHOLDS}
              failOffsetX={DRAG_THRESHOLDS}
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              backdropComponent={Backdrop}
              backgroundComponent={Background}
              handleComponent={Handle}
            >
              <BottomSheetScrollView {...inputScrollProps} keyboardShouldPersistTaps="handled">
                <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
                  {illustration && (
                    <Appear effect="spring" style={styles.illustration}>
                      <Illustration name={illustration} width={height * ILLUSTRATION_WIDTH_PER_WINDOW_HEIGHT} />
                    </Appear>
                  )}
                  {title ? (
                    <View style={styles.heading}>
                      <Text role="heading" variant="title" align={align}>
                        {title}
                      </Text>
                      {message ? (
                        <Text color="onSurfaceVariant" align={align}>
                          {message}
                        </Text>
                      ) : null}
                    </View>
                  ) : null}
                  {children}
                </View>
              </BottomSheetScrollView>
            </Sheet>
          </DismissContext>
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  background: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  handle: { alignSelf: 'center', width: 40, height: 5, marginVertical: spacing.sm, borderRadius: radii.pill },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  illustration: { alignSelf: 'center' },
  heading: { gap: spacing.xs },
});
