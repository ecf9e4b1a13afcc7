import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, type Tone } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useFormatters } from '@/hooks/useFormatters';
import { Text } from '@/shared/components/Text';

export function DateTile({ date, tone }: { date: string; tone: Tone }): ReactElement {
  const { tones } = useAppTheme();
  const { formatDate } = useFormatters();
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].background }]}>
      <Text variant="caption" tone={tone} allowFontScaling={false}>
        {formatDate(date, 'monthName')}
      </Text>
      <Text variant="title" tone={tone} allowFontScaling={false} style={styles.day}>
        {formatDate(date, 'dayOfMonth')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 52, height: 52, alignItems: 'center', justifyContent: 'center', borderRadius: radii.field },
  day: { marginVertical: -2 },
});
