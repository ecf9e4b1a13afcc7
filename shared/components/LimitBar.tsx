import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

const WARNING_RATIO = 0.8;

interface LimitBarProps {
  spent: number;
  limit: number;
}

/** Hidden from screen readers: the amounts always appear as text beside it. */
export function LimitBar({ spent, limit }: LimitBarProps): ReactElement {
  const { colors } = useAppTheme();
  const ratio = limit > 0 ? Math.min(1, spent / limit) : 1;
  const backgroundColor = ratio > WARNING_RATIO ? colors.tertiary : colors.primary;
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.outlineVariant }]}>
      <View style={[styles.bar, { width: `${ratio * 100}%`, backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radii.pill },
});
