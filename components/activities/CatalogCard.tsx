import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/constants/theme';
import { Card } from '@/shared/components/Card';
import { PressableScale } from '@/shared/components/PressableScale';
import { Text } from '@/shared/components/Text';

const CARD_PADDING = 10;

interface CatalogCardProps {
  /** Artwork across the top. */
  cover?: ReactNode;
  /** Artwork before the text. */
  portrait?: ReactNode;
  caption: string;
  captionTone?: Tone;
  title: string;
  subtitle: string;
  /** Shown under the subtitle. */
  children?: ReactNode;
  onPress: () => void;
  /** A control of its own, beside the pressable part so that screen readers reach both. */
  action?: ReactNode;
}

export function CatalogCard({
  cover,
  portrait,
  caption,
  captionTone = 'primary',
  title,
  subtitle,
  children,
  onPress,
  action,
}: CatalogCardProps): ReactElement {
  return (
    <Card padding={0}>
      {cover ? (
        <Pressable aria-hidden tabIndex={-1} onPress={() => onPress()}>
          {cover}
        </Pressable>
      ) : null}
      <View style={styles.row}>
        <PressableScale onPress={() => onPress()} style={[styles.summary, !portrait && styles.summaryWithoutPortrait]}>
          {portrait}
          <View style={styles.text}>
            <Text variant="captionStrong" tone={captionTone}>
              {caption}
            </Text>
            <Text variant="heading">{title}</Text>
            <Text variant="small" color="onSurfaceVariant">
              {subtitle}
            </Text>
            {children}
          </View>
        </PressableScale>
        {action ? <View style={styles.action}>{action}</View> : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: CARD_PADDING,
    paddingRight: spacing.xs,
  },
  summaryWithoutPortrait: { padding: 14 },
  text: { flex: 1 },
  action: { paddingRight: spacing.md },
});
