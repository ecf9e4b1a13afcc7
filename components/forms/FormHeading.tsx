import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { Text } from '@/shared/components/Text';

export function FormHeading({ title, message }: { title: string; message?: string }): ReactElement {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="display" maxFontSizeMultiplier={1.1}>
        {title}
      </Text>
      {message ? <Text color="onSurfaceVariant">{message}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, marginVertical: spacing.xs },
});
