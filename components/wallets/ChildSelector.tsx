import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import type { ChildWithBalance } from '@/helpers/wallets/childWithBalance';
import { useFormatters } from '@/hooks/useFormatters';
import { Avatar } from '@/shared/components/Avatar';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { MinoTag } from '@/shared/components/Mino';
import { RadioRow } from '@/shared/components/SelectionRows';
import { Text } from '@/shared/components/Text';

interface ChildSelectorProps {
  side: 'source' | 'target';
  selectedChild: ChildWithBalance;
  options: ChildWithBalance[];
  onSelect: (memberId: string) => void;
}

export function ChildSelector({ side, selectedChild, options, onSelect }: ChildSelectorProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t(`wallets.transfer.${side}.label`);
  const formatBalance = (child: ChildWithBalance): string =>
    t('ui.minoAmount', { amount: formatNumber(child.balance) });

  return (
    <>
      <Card
        padding={spacing.md}
        aria-label={`${label}: ${selectedChild.name}, ${formatBalance(selectedChild)}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.card}
      >
        <Text variant="caption" color="onSurfaceVariant">
          {label}
        </Text>
        <Avatar avatarId={selectedChild.avatarId} size={68} />
        <View style={styles.nameRow}>
          <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.name}>
            {selectedChild.name}
          </Text>
          <Icon name="chevron-down" size={20} />
        </View>
        <MinoTag amount={selectedChild.balance} />
      </Card>
      <BottomSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t(`wallets.transfer.${side}.question`)}
      >
        <View role="radiogroup" aria-label={label}>
          {options.map((child) => (
            <RadioRow
              key={child.id}
              leading={<Avatar avatarId={child.avatarId} size={44} />}
              title={child.name}
              subtitle={formatBalance(child)}
              isSelected={child.id === selectedChild.id}
              onPress={() => {
                setIsSheetOpen(false);
                onSelect(child.id);
              }}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignItems: 'center', gap: spacing.xs },
  nameRow: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  name: { flexShrink: 1 },
});
