import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { Text } from '@/shared/components/Text';

const ROW_GAP = 10;
const DOT_SIZE = 14;
const DOT_TOP = 14;
const DOT_CENTER = DOT_TOP + DOT_SIZE / 2;
const MAX_TIME_FONT_SCALE = 1.2;

interface TimelineRowProps {
  startTime: string;
  endTime: string;
  isLast: boolean;
  hasWarning?: boolean;
  children: ReactNode;
}

export function TimelineRow({ startTime, endTime, isLast, hasWarning, children }: TimelineRowProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View style={styles.row}>
      <View accessible style={styles.times}>
        <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}>
          {startTime}
        </Text>
        <Text variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}>
          {endTime}
        </Text>
      </View>
      <View style={styles.rail}>
        {!isLast && <View style={[styles.line, { backgroundColor: colors.primary }]} />}
        <View
          style={[
            styles.dot,
            { borderColor: hasWarning ? colors.tertiary : colors.primary, backgroundColor: colors.surface },
          ]}
        />
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  times: { alignItems: 'flex-end', paddingTop: 10 },
  rail: { width: DOT_SIZE, alignItems: 'center' },
  line: { position: 'absolute', top: DOT_CENTER, bottom: -DOT_CENTER, width: 2, opacity: 0.3 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, marginTop: DOT_TOP, borderWidth: 3, borderRadius: radii.pill },
  content: { flex: 1, paddingBottom: ROW_GAP },
});
