import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { spacing } from '@/constants/theme';
import { formatPhone } from '@/helpers/profile/formatPhone';
import type { User } from '@/services/api/generated';
import { Avatar } from '@/shared/components/Avatar';
import { Card } from '@/shared/components/Card';
import { IconButton } from '@/shared/components/IconButton';
import { Text } from '@/shared/components/Text';

function ContactDetails({ user }: { user: User }): ReactElement {
  return (
    <View accessible>
      <Text variant="small" color="onSurfaceVariant" numberOfLines={1} ellipsizeMode="middle">
        {user.email}
      </Text>
      {user.phone ? (
        <Text variant="small" color="onSurfaceVariant">
          {formatPhone(user.phone)}
        </Text>
      ) : null}
    </View>
  );
}

export function ProfileCard({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();

  return (
    <Card padding={spacing.md} style={styles.card}>
      <View style={[styles.row, isNarrow && styles.narrowRow]}>
        <Avatar avatarId={user.avatarId} size={isNarrow ? 36 : 60} />
        <View style={styles.details}>
          <Text variant={isNarrow ? 'bodyStrong' : 'heading'}>{user.displayName}</Text>
          {!isNarrow && <ContactDetails user={user} />}
        </View>
        <IconButton
          variant="tonal"
          icon="pencil-outline"
          label={t('profile.edit.title')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </View>
      {isNarrow && <ContactDetails user={user} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  narrowRow: { gap: spacing.sm },
  details: { flex: 1 },
});
