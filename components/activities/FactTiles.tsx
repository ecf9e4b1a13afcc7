import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { Card } from '@/shared/components/Card';
import { Icon, type IconName } from '@/shared/components/Icon';
import { Illustration } from '@/shared/components/Illustration';
import { Text } from '@/shared/components/Text';

const ICON_SIZE = 24;
const MAX_FONT_SCALE = 1.2;

interface Fact {
  icon: IconName | 'mino';
  value: string;
  label: string;
}

export function FactTiles({ facts }: { facts: Fact[] }): ReactElement {
  return (
    <View style={styles.row}>
      {facts.map(({ icon, value, label }) => (
        <Card key={label} tone={icon === 'mino' ? 'mino' : 'neutral'} padding={spacing.xs} style={styles.tile}>
          <View accessible style={styles.content}>
            {icon === 'mino' ? (
              <Illustration name="mino-coin" width={ICON_SIZE} />
            ) : (
              <Icon name={icon} color="primary" />
            )}
            <Text
              variant="heading"
              color={icon === 'mino' ? 'onMinoContainer' : 'onSurface'}
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {value}
            </Text>
            <Text
              variant="caption"
              color={icon === 'mino' ? 'onMinoContainer' : 'onSurfaceVariant'}
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {label}
            </Text>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1 },
  content: { alignItems: 'center', gap: 2, paddingVertical: 6 },
});
