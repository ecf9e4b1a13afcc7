import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, type Tone } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import type { Ticket } from '@/services/api/generated';
import { Avatar } from '@/shared/components/Avatar';
import { Icon, IconTile, type IconName } from '@/shared/components/Icon';

const GUEST_STYLES: Record<Ticket['kind'], { icon: IconName; tone: Tone }> = {
  child: { icon: 'human-child', tone: 'food' },
  toddler: { icon: 'baby-face-outline', tone: 'media' },
  adult: { icon: 'account', tone: 'transport' },
};

/** The holder's picture, or the ticket kind's for a guest. A used ticket gets a check mark. */
export function HolderAvatar({ ticket, size }: { ticket: Ticket; size: number }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden>
      {ticket.holderAvatarId ? (
        <Avatar avatarId={ticket.holderAvatarId} size={size} />
      ) : (
        <IconTile isRound size={size} {...GUEST_STYLES[ticket.kind]} />
      )}
      {ticket.status === 'used' && (
        <View style={[styles.badge, { backgroundColor: colors.surface }]}>
          <Icon name="check-circle" size={20} color="success" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', right: -2, bottom: -2, borderRadius: radii.pill },
});
