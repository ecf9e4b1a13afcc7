import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  caption?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'isDisabled' | 'aria-label'>;
}

export function SectionHeader({ title, caption, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {caption ? (
        <Text variant="caption" color="onSurfaceVariant">
          {caption}
        </Text>
      ) : null}
      {action && <Button variant="text" isCompact style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The margins move the header closer to its own section than to the one above.
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
    marginBottom: -spacing.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  action: { marginVertical: -10, marginRight: -spacing.sm, paddingHorizontal: spacing.sm },
});
