import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { playHaptic } from '@/services/haptics';

import { Avatar } from './Avatar';
import { PressableScale } from './PressableScale';

const SELECTED_SIZE = 88;
const UNSELECTED_SIZE = 54;

interface AvatarPickerProps<AvatarId> {
  avatarIds: readonly AvatarId[];
  value: string | null | undefined;
  onChange: (avatarId: AvatarId) => void;
}

export function AvatarPicker<AvatarId extends string>({
  avatarIds,
  value,
  onChange,
}: AvatarPickerProps<AvatarId>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <View role="radiogroup" aria-label={t('ui.avatarPicker')} style={styles.row}>
      {avatarIds.map((avatarId, index) => {
        const isSelected = avatarId === value;
        return (
          <PressableScale
            key={avatarId}
            role="radio"
            aria-checked={isSelected}
            aria-label={t('ui.avatarOption', { number: index + 1 })}
            onPress={() => {
              playHaptic('selection');
              onChange(avatarId);
            }}
            style={isSelected && [styles.selected, { borderColor: colors.primary, backgroundColor: colors.surface }]}
          >
            <Avatar avatarId={avatarId} size={isSelected ? SELECTED_SIZE : UNSELECTED_SIZE} />
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  selected: { padding: 3, borderWidth: 3, borderRadius: radii.pill },
});
