import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { InboxButton } from '@/components/inbox/InboxButton';
import { sizes, spacing } from '@/constants/theme';
import { getDayPeriod } from '@/helpers/dates/dayPeriod';
import { useGetMe } from '@/hooks/apis/me/useGetMe';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useNow } from '@/hooks/useNow';
import { Avatar } from '@/shared/components/Avatar';
import { PressableScale } from '@/shared/components/PressableScale';
import { Text } from '@/shared/components/Text';

export function GreetingHeader({ subtitle }: { subtitle: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const { data: user } = useGetMe();
  const greeting = t(`home.greeting.${getDayPeriod(useNow())}`);
  const firstName = user?.displayName.split(' ')[0];

  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <Text
          role="heading"
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={1.1}
          style={isNarrow ? styles.narrowGreeting : styles.greeting}
        >
          {firstName ? `${greeting}, ${firstName}` : greeting}
        </Text>
        <Text variant="small" color="onSurfaceVariant" maxFontSizeMultiplier={1.2}>
          {subtitle}
        </Text>
      </View>
      <InboxButton />
      <PressableScale
        aria-label={t('home.openProfile')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Profile' })}
      >
        <Avatar avatarId={user?.avatarId} size={sizes.touchTarget} />
      </PressableScale>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  greeting: { fontSize: 22, lineHeight: 28 },
  narrowGreeting: { fontSize: 18, lineHeight: 24 },
});
