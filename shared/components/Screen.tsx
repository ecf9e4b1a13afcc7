import type { ReactElement, RefObject } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/theme';
import { useFocusedInputScroll } from '@/hooks/useFocusedInputScroll';
import { useRefreshControl } from '@/hooks/useRefreshControl';

import { ScreenFrame, type ScreenFrameProps, useContentPadding } from './ScreenFrame';

interface ScreenProps extends ScreenFrameProps {
  isScrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: RefObject<ScrollView | null>;
}

export function Screen({
  isScrollable = true,
  onRefresh,
  contentStyle,
  scrollRef,
  children,
  ...frameProps
}: ScreenProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  const inputScrollProps = useFocusedInputScroll(scrollRef);
  const style = [useContentPadding(frameProps), !frameProps.isFullBleed && styles.spaced, contentStyle];

  return (
    <ScreenFrame {...frameProps}>
      {isScrollable ? (
        <ScrollView
          {...inputScrollProps}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[styles.scrollingContent, style]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fixedContent, style]}>{children}</View>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  scrollingContent: { flexGrow: 1 },
  fixedContent: { flex: 1 },
  spaced: { gap: spacing.md },
});
