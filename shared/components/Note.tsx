import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoteProps {
  text: string;
  icon?: IconName;
  /** A centred caption, such as a sync time. */
  isCaption?: boolean;
}

export function Note({ text, icon = 'information-outline', isCaption = false }: NoteProps): ReactElement {
  return (
    <View style={[styles.note, isCaption && styles.caption]}>
      <Icon name={icon} size={isCaption ? 16 : 20} color="onSurfaceVariant" />
      <Text variant={isCaption ? 'caption' : 'small'} color="onSurfaceVariant" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: 8 },
  caption: { justifyContent: 'center', gap: 4 },
  text: { flexShrink: 1 },
});
