import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

import { HighlightView } from './HighlightView';
import { Icon } from './Icon';
import { Text } from './Text';

interface StepperProps {
  labels: readonly string[];
  currentIndex: number;
}

export function Stepper({ labels, currentIndex }: StepperProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  const renderConnector = (toIndex: number) => (
    <View
      style={[
        styles.connector,
        toIndex > 0 &&
          toIndex < labels.length && {
            backgroundColor: toIndex <= currentIndex ? colors.primary : colors.outlineVariant,
          },
      ]}
    />
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('ui.step', { number: currentIndex + 1, total: labels.length, label: labels[currentIndex] })}
      style={styles.stepper}
    >
      {labels.map((label, index) => (
        <View key={label} style={styles.step}>
          <View style={styles.track}>
            {renderConnector(index)}
            <HighlightView style={[styles.halo, index === currentIndex && { backgroundColor: colors.sky }]}>
              <View
                style={[
                  styles.circle,
                  index <= currentIndex
                    ? { backgroundColor: colors.primary }
                    : { backgroundColor: colors.surface, borderWidth: 1.5, borderColor: colors.outline },
                ]}
              >
                {index < currentIndex ? (
                  <Icon name="check-bold" size={16} color="onPrimary" />
                ) : (
                  <Text
                    variant="smallStrong"
                    color={index === currentIndex ? 'onPrimary' : 'onSurface'}
                    maxFontSizeMultiplier={1.3}
                  >
                    {index + 1}
                  </Text>
                )}
              </View>
            </HighlightView>
            {renderConnector(index + 1)}
          </View>
          <Text
            variant={index === currentIndex ? 'captionStrong' : 'caption'}
            color={index === currentIndex ? 'onPrimaryContainer' : 'onSurfaceVariant'}
            align="center"
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row' },
  step: { flex: 1 },
  track: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  connector: { flex: 1, height: 3 },
  halo: { padding: spacing.xs, borderRadius: radii.pill },
  circle: { width: 32, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
