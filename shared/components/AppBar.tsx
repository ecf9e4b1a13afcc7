import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface AppBarProps {
  title?: string;
  leading?: 'back' | 'close' | 'none';
  /** Defaults to the navigator's `goBack`. */
  onBack?: () => void;
  action?: ReactNode;
  /** For a bar on the primary gradient or on the camera view. */
  isOnGradient?: boolean;
}

export function AppBar({ title, leading = 'back', onBack, action, isOnGradient = false }: AppBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {leading !== 'none' && (
          <IconButton
            icon={leading === 'back' ? 'arrow-left' : 'close'}
            label={t(`ui.${leading}`)}
            variant={isOnGradient ? 'onGradient' : 'surface'}
            onPress={onBack ?? (() => navigation.goBack())}
          />
        )}
      </View>
      <View style={styles.title}>
        {title ? (
          <Text
            role="heading"
            variant="heading"
            color={isOnGradient ? 'onPrimaryGradient' : 'onSurface'}
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
        ) : null}
      </View>
      <View style={styles.side}>{action}</View>
    </View>
  );
}

interface TabHeaderProps {
  title: string;
  action?: ReactNode;
}

export function TabHeader({ title, action }: TabHeaderProps): ReactElement {
  return (
    <View style={[styles.bar, styles.tabHeader]}>
      <Text role="heading" variant="display" maxFontSizeMultiplier={1.2}>
        {title}
      </Text>
      {action && <View style={styles.actions}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget + 2 * spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  side: { minWidth: sizes.touchTarget },
  title: { flex: 1 },
  tabHeader: { flexWrap: 'wrap', justifyContent: 'space-between' },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
