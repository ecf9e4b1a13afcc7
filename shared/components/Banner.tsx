import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Appear } from './Appear';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Illustration } from './Illustration';
import { Text } from './Text';

const DEFAULT_ICONS = {
  primary: 'information-outline',
  neutral: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
  mino: undefined,
} satisfies Record<string, IconName | undefined>;

interface BannerProps {
  tone?: keyof typeof DEFAULT_ICONS;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'isBusy' | 'isDisabled'>;
  style?: StyleProp<ViewStyle>;
}

/** Screen readers announce a warning or an error when it appears. */
export function Banner({
  tone = 'primary',
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  action,
  style,
}: BannerProps): ReactElement {
  const { tones } = useAppTheme();
  const isAlert = tone === 'warning' || tone === 'error';
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : undefined);

  return (
    <Appear style={[styles.banner, action && styles.topAligned, { backgroundColor: tones[tone].background }, style]}>
      {icon ? <Icon name={icon} tone={tone} /> : <Illustration name="mino-coin" width={32} />}
      <View style={styles.body}>
        <View accessible role={isAlert ? 'alert' : undefined}>
          {title ? (
            <Text variant="smallStrong" tone={tone}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant={title ? 'small' : 'smallStrong'} tone={tone}>
              {message}
            </Text>
          ) : null}
        </View>
        {action && <Button variant="surface" isCompact style={styles.action} {...action} />}
      </View>
    </Appear>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  topAligned: { alignItems: 'flex-start' },
  body: { flex: 1, gap: spacing.sm },
  action: { alignSelf: 'flex-start' },
});
