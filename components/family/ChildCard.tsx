import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, spacing, type Tone } from '@/constants/theme';
import { getAgeOnDate } from '@/helpers/dates/age';
import { toVenueDate } from '@/helpers/dates/venueTime';
import type { Child } from '@/helpers/family/members';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useNow } from '@/hooks/useNow';
import type { ChildAvatarId } from '@/services/api/generated';
import { Avatar } from '@/shared/components/Avatar';
import { Card } from '@/shared/components/Card';
import { MinoAmount } from '@/shared/components/Mino';
import { Text } from '@/shared/components/Text';

/** With large text on a narrow screen, this leaves one card in a row. */
const MIN_CARD_WIDTH = 125;

/** The tone nearest to each portrait's background. */
const AVATAR_TONES: Record<ChildAvatarId, Tone> = {
  'child-1': 'media',
  'child-2': 'transport',
  'child-3': 'health',
  'child-4': 'science',
};

interface ChildCardProps {
  child: Child;
  /** Undefined until the wallets have loaded. */
  balance: number | undefined;
}

export function ChildCard({ child, balance }: ChildCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale, width } = useWindowDimensions();
  const minWidth = Math.min(MIN_CARD_WIDTH * fontScale, width / 2);
  const { colors, tones } = useAppTheme();
  const age = getAgeOnDate(child.birthDate, toVenueDate(useNow()));
  const wristband = child.wristbandCode
    ? t('family.wristband', { code: child.wristbandCode })
    : t('family.noWristband');

  return (
    <Card
      padding={0}
      onPress={() => navigation.navigate('ChildWallet', { memberId: child.id })}
      style={[styles.card, { minWidth }]}
    >
      <View style={[styles.band, { backgroundColor: tones[AVATAR_TONES[child.avatarId]].background }]} />
      <View style={styles.profile}>
        <Avatar avatarId={child.avatarId} size={92} ringColor="surface" />
        <Text variant="heading" align="center" numberOfLines={2}>
          {child.name}
        </Text>
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {`${t('family.age', { age })} · ${wristband}`}
        </Text>
      </View>
      <View style={[styles.balance, { backgroundColor: colors.minoContainer }]}>
        {balance === undefined ? (
          <Text variant="smallStrong" color="onMinoContainer">
            {t('family.openWallet')}
          </Text>
        ) : (
          <MinoAmount amount={balance} color="onMinoContainer" />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexBasis: '40%', flexGrow: 1 },
  band: { position: 'absolute', top: 0, right: 0, left: 0, height: 68 },
  profile: { flexGrow: 1, alignItems: 'center', gap: 2, paddingTop: 14, paddingHorizontal: spacing.sm },
  balance: { alignItems: 'center', justifyContent: 'center', minHeight: 44, margin: 10, borderRadius: radii.field },
});
