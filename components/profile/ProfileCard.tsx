import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { formatPhone } from '@/helpers/profile/formatPhone';
import type { User } from '@/services/api/generated';
import { Avatar } from '@/shared/components/Avatar';
import { Card } from '@/shared/components/Card';
import { IconButton } from '@/shared/components/IconButton';
import { Text } from '@/shared/components/Text';

export function ProfileCard({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card padding={spacing.md} style={styles.card}>
      <Avatar avatarId={user.avatarId} size={60} />
      <View accessible style={styles.details}>
        <Text variant="heading" numberOfLines={2}>
          {user.displayName}
        </Text>
        <Text variant="small" color="onSurfaceVariant" numberOfLines={1} ellipsizeMode="middle">
          {user.email}
        </Text>
        {user.phone ? (
          <Text variant="small" color="onSurfaceVariant">
            {formatPhone(user.phone)}
          </Text>
        ) : null}
      </View>
      <IconButton
        variant="tonal"
        icon="pencil-outline"
        label={t('profile.edit.title')}
        onPress={() => navigation.navigate('EditProfile')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1 },
});
