import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, sizes, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { playHaptic } from '@/services/haptics';

import { HighlightView } from './HighlightView';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors, shadows } = useAppTheme();

  return (
    <View role="tablist" style={[styles.control, { backgroundColor: colors.surface, boxShadow: shadows.card }, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => {
              playHaptic('selection');
              onChange(option.value);
            }}
            style={styles.target}
          >
            <HighlightView style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}>
              <Text
                variant="smallStrong"
                color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {option.label}
              </Text>
            </HighlightView>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', paddingHorizontal: spacing.xs, borderRadius: radii.button },
  target: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  segment: {
    minWidth: 66,
    minHeight: 36,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 11,
  },
});
