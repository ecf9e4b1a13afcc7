import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/constants/theme';

import { Icon, type IconName, IconTile } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Text } from './Text';

export interface ListRowProps extends Pick<PressableScaleProps, 'role' | 'aria-label' | 'aria-checked' | 'testID'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Puts `icon` on a tinted tile. */
  tone?: Tone;
  leading?: ReactNode;
  value?: string;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  /** Rendered under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  isDanger?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  children,
  onPress,
  isDanger = false,
  isDisabled = false,
  ...props
}: ListRowProps): ReactElement {
  const enabledTitleColor = isDanger ? 'error' : 'onSurface';
  const content = (
    <>
      {leading}
      {icon && tone && <IconTile icon={icon} tone={tone} />}
      {icon && !tone && <Icon name={icon} color={isDanger ? 'error' : 'primary'} />}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={isDisabled ? 'onSurfaceVariant' : enabledTitleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="onSurfaceVariant">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {value ? (
        <Text variant="small" color="onSurfaceVariant" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing ?? (onPress && <Icon name="chevron-right" color="onSurfaceVariant" />)}
    </>
  );

  if (!onPress) {
    return (
      <View role={props['aria-label'] ? 'group' : undefined} style={styles.row} {...props}>
        {content}
      </View>
    );
  }
  return (
    <PressableScale disabled={isDisabled} onPress={() => onPress()} style={styles.row} {...props}>
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 50, paddingVertical: 9 },
  texts: { flex: 1 },
  value: { maxWidth: '45%' },
});
