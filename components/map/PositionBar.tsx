import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { sizes, spacing } from '@/constants/theme';
import { isPositionStale } from '@/helpers/map/positionAge';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { IconButton } from '@/shared/components/IconButton';
import { PressableScale } from '@/shared/components/PressableScale';
import { Text } from '@/shared/components/Text';

import { PositionSheet } from './PositionSheet';
import { useMapPosition } from './useMapPosition';
import type { VenueLayout } from './useVenueLayout';

export function PositionBar({ layout }: { layout: VenueLayout }): ReactElement {
  const { t } = useTranslation();
  const { localize } = useFormatters();
  const navigation = useNavigation();
  const now = useNow();
  const isNarrow = useIsNarrowLayout();
  const position = useMapPosition(layout);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const isStale = position !== null && isPositionStale(position.recordedAt, now.getTime());
  const scanProps = {
    icon: 'qrcode-scan',
    label: t('map.position.scan'),
    onPress: () => navigation.navigate('SignScanner'),
  } as const;

  return (
    <Card padding={spacing.md} style={styles.row}>
      <PressableScale onPress={() => setIsSheetOpen(true)} style={[styles.row, styles.picker]}>
        <Icon name={position && !isStale ? 'crosshairs-gps' : 'crosshairs-question'} color="primary" />
        <View style={styles.shrinking}>
          <Text variant="caption" color="onSurfaceVariant" numberOfLines={1}>
            {isStale ? t('map.position.staleLabel') : t('map.position.label')}
          </Text>
          <View style={styles.value}>
            <Text variant="bodyStrong" numberOfLines={1} style={styles.shrinking}>
              {position ? localize(position.location.name) : t('map.position.choose')}
            </Text>
            <Icon name="chevron-down" size={20} />
          </View>
        </View>
      </PressableScale>
      {isNarrow ? <IconButton variant="filled" {...scanProps} /> : <Button isCompact {...scanProps} />}
      <PositionSheet locations={layout.locations} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  picker: { flex: 1, minHeight: sizes.touchTarget },
  value: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  shrinking: { flexShrink: 1 },
});
