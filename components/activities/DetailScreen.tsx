import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { getZoneTone, lightTheme, radii, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { Button } from '@/shared/components/Button';
import { IconButton, type IconButtonProps } from '@/shared/components/IconButton';
import { ZoneScene } from '@/shared/components/Illustration';
import { Screen } from '@/shared/components/Screen';
import { Skeleton } from '@/shared/components/Skeleton';
import { Tag } from '@/shared/components/Tag';
import { Text } from '@/shared/components/Text';

const SCENE_HEIGHT_PER_WINDOW_HEIGHT = 0.28;

interface DetailScreenProps {
  zoneId: string;
  locationName: string;
  floor: number;
  title: string;
  description: string;
  onRefresh: () => Promise<unknown>;
  mapAction: Pick<IconButtonProps, 'icon' | 'label' | 'onPress'>;
  /** Without it, `mapAction` is the screen's main action. */
  planButton: ReactNode;
  children: ReactNode;
}

/** The layout that a job and an event share: the zone's scene, with the details on a sheet over it. */
export function DetailScreen(props: DetailScreenProps): ReactElement {
  const { zoneId, locationName, floor, title, description, onRefresh, mapAction, planButton, children } = props;
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const isNarrow = useIsNarrowLayout();
  // The artwork is light in both themes. Its sky continues behind the status bar, which therefore has dark icons.
  const skyColor = lightTheme.tones[getZoneTone(zoneId)].background;

  const footer = (
    <View style={styles.actions}>
      {planButton && isNarrow ? (
        <IconButton variant="tonal" {...mapAction} />
      ) : (
        <Button variant={planButton ? 'tonal' : 'filled'} style={styles.action} {...mapAction} />
      )}
      {planButton ? <View style={styles.action}>{planButton}</View> : null}
    </View>
  );

  return (
    <View style={styles.screen}>
      <View style={[styles.sky, { height: insets.top, backgroundColor: skyColor }]} />
      {isFocused && <StatusBar style="dark" />}
      <IconButton
        icon="arrow-left"
        label={t('ui.back')}
        onPress={() => navigation.goBack()}
        style={[styles.back, { top: insets.top + spacing.md }]}
      />
      <Screen isFullBleed onRefresh={onRefresh} contentStyle={{ backgroundColor: colors.surface }} footer={footer}>
        <ZoneScene zoneId={zoneId} height={Math.round(height * SCENE_HEIGHT_PER_WINDOW_HEIGHT)} />
        <View style={[styles.sheet, { backgroundColor: colors.surface }]}>
          <View style={styles.introduction}>
            <View style={styles.tags}>
              <Tag label={locationName} tone={getZoneTone(zoneId)} icon="map-marker" />
              <Tag label={t('activities.floor', { floor })} />
            </View>
            <Text role="heading" variant="display" maxFontSizeMultiplier={1.2}>
              {title}
            </Text>
            <Text color="onSurfaceVariant">{description}</Text>
          </View>
          {children}
        </View>
      </Screen>
    </View>
  );
}

export function DetailSkeleton(): ReactElement {
  return (
    <View style={styles.skeleton}>
      <Skeleton height={200} radius={radii.card} />
      <Skeleton width="60%" height={28} />
      <Skeleton />
      <Skeleton height={88} radius={radii.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // The overlap hides the seam when the inset is not a whole number of pixels.
  sky: { marginBottom: -1, zIndex: 1 },
  back: { position: 'absolute', left: spacing.lg, zIndex: 1 },
  sheet: {
    gap: spacing.md,
    marginTop: -radii.sheet,
    padding: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  skeleton: { gap: spacing.md },
  introduction: { gap: 6 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  action: { flexGrow: 1 },
});
