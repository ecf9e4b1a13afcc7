import type { ReactNode } from 'react';
import { AccessibilityInfo, Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

import type { SafeAreaInsets } from './previewWindow';

/** react-native-web's text components are `forwardRef` objects. */
interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

function scaleTextComponent(component: ForwardRefComponent, fontScale: number): void {
  const { render } = component;
  component.render = (props, ref) => {
    const scale = props.allowFontScaling === false ? 1 : Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
    const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
    const scaledStyles = [
      fontSize !== undefined && { fontSize: fontSize * scale },
      lineHeight !== undefined && { lineHeight: lineHeight * scale },
    ];
    return render({ ...props, style: [props.style, scaledStyles] }, ref);
  };
}

/** Scales text as a phone's text size setting does. react-native-web has no such setting. */
export function simulateFontScale(fontScale: number): void {
  for (const component of [Text, TextInput]) {
    scaleTextComponent(component as unknown as ForwardRefComponent, fontScale);
  }
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (dimension) => Object.assign(getDimensions(dimension), { fontScale });
}

/** react-native-safe-area-context measures the padding of a hidden element that uses `env(safe-area-inset-*)`. */
export function simulateSafeAreaInsets({ top, right = 0, bottom, left = 0 }: SafeAreaInsets): void {
  const style = document.createElement('style');
  style.textContent = `[style*="safe-area-inset-top"] { padding: ${top}px ${right}px ${bottom}px ${left}px !important }`;
  document.head.append(style);
}

/** react-native-web has only the function without options. */
export function simulateAnnouncementOptions(): void {
  AccessibilityInfo.announceForAccessibilityWithOptions = (message) =>
    AccessibilityInfo.announceForAccessibility(message);
}

/** react-native-web derives `AppState` from the document's visibility. */
export function simulateAppState(isActive: boolean): void {
  Object.defineProperty(document, 'visibilityState', { value: isActive ? 'visible' : 'hidden', configurable: true });
  document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
}
