import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PlanChild } from '@/helpers/plan/warnings';
import { AvatarStack } from '@/shared/components/Avatar';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';

const AVATAR_SIZE = 24;
const MAX_AVATAR_COUNT = 3;

/** An empty list means everyone. */
export function useAttendeeNames(attendees: Pick<PlanChild, 'name'>[]): string {
  const { t } = useTranslation();
  return attendees.length === 0 ? t('plan.everyone') : attendees.map(({ name }) => name).join(', ');
}

export function Attendees({ attendees }: { attendees: PlanChild[] }): ReactElement {
  const names = useAttendeeNames(attendees);
  const avatarIds = attendees.map(({ avatarId }) => avatarId);

  return (
    <View style={styles.row}>
      {attendees.length === 0 ? (
        <Icon name="account-group" size={20} color="onSurfaceVariant" />
      ) : (
        <AvatarStack avatarIds={avatarIds} size={AVATAR_SIZE} maxCount={MAX_AVATAR_COUNT} />
      )}
      <Text variant="small" color="onSurfaceVariant" numberOfLines={1} style={styles.names}>
        {names}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  names: { flexShrink: 1 },
});
