import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { radii, spacing } from '@/constants/theme';
import type { MapLocation } from '@/helpers/map/locations';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { Button } from '@/shared/components/Button';
import { Divider } from '@/shared/components/Divider';
import { Text } from '@/shared/components/Text';

import { LocationThumbnail } from './LocationRow';

interface DirectionsPanelProps {
  destination: MapLocation;
  title: string;
  subtitle: string;
  /** A panel with steps scrolls, and leaves more than half of the screen to the map. */
  hasSteps?: boolean;
  children: ReactNode;
}

export function DirectionsPanel({
  destination,
  title,
  subtitle,
  hasSteps = false,
  children,
}: DirectionsPanelProps): ReactElement {
  const { t } = useTranslation();
  const { colors, shadows } = useAppTheme();
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const isNarrow = useIsNarrowLayout();

  return (
    <View
      style={[styles.panel, hasSteps && styles.stepsPanel, { backgroundColor: colors.surface, boxShadow: shadows.bar }]}
    >
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.md }]}>
        <View style={styles.header}>
          <LocationThumbnail location={destination} size={isNarrow ? 40 : 52} />
          <View style={styles.texts}>
            <Text role="heading" variant={isNarrow ? 'heading' : 'title'}>
              {title}
            </Text>
            <Text variant="small" color="onSurfaceVariant">
              {subtitle}
            </Text>
          </View>
          {hasSteps && !isNarrow && (
            <Button isCompact variant="tonal" label={t('map.directions.end')} onPress={() => navigation.goBack()} />
          )}
        </View>
        <Divider />
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    maxHeight: '78%',
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  stepsPanel: { maxHeight: '47%' },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs },
  texts: { flex: 1 },
});
