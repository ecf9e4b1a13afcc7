import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { playHaptic } from '@/services/haptics';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface CounterProps {
  /** Names what is counted, for screen readers. */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max: number;
}

export function Counter({ label, value, onChange, min = 0, max }: CounterProps): ReactElement {
  const { t } = useTranslation();

  const changeValue = (nextValue: number) => {
    playHaptic('selection');
    AccessibilityInfo.announceForAccessibility(`${label}: ${nextValue}`);
    onChange(nextValue);
  };

  return (
    <View style={styles.counter}>
      <IconButton
        variant="tonal"
        icon="minus"
        label={t('ui.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => changeValue(value - 1)}
      />
      <Text variant="heading" align="center" style={styles.value}>
        {value}
      </Text>
      <IconButton
        variant="tonal"
        icon="plus"
        label={t('ui.increase', { label })}
        isDisabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 36 },
});
