import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type ColorToken, radii, spacing, type TextVariant, typography } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Illustration } from './Illustration';
import { Text } from './Text';

function formatMinoAmount(amount: number, isSigned: boolean, language: string): string {
  const digits = Math.abs(amount).toLocaleString(language);
  if (amount < 0) {
    return `−${digits}`;
  }
  return isSigned && amount > 0 ? `+${digits}` : digits;
}

interface MinoAmountProps {
  amount: number;
  /** Adds a plus sign to a positive `amount`. */
  isSigned?: boolean;
  variant?: TextVariant;
  color?: ColorToken;
}

export function MinoAmount({ amount, isSigned = false, variant = 'title', color }: MinoAmountProps): ReactElement {
  const { t, i18n } = useTranslation();
  const text = formatMinoAmount(amount, isSigned, i18n.language);
  return (
    <View accessible role="img" aria-label={t('ui.minoAmount', { amount: text })} style={styles.amount}>
      <Illustration name="mino-coin" width={Math.max(18, typography[variant].fontSize)} />
      <Text variant={variant} color={color}>
        {text}
      </Text>
    </View>
  );
}

/** A negative `amount` is a cost and has the neutral tone. */
export function MinoTag({ amount, isSigned }: Pick<MinoAmountProps, 'amount' | 'isSigned'>): ReactElement {
  const { colors } = useAppTheme();
  const isCost = amount < 0;
  return (
    <View style={[styles.tag, { backgroundColor: isCost ? colors.surfaceVariant : colors.minoContainer }]}>
      <MinoAmount
        amount={amount}
        isSigned={isSigned}
        variant="smallStrong"
        color={isCost ? 'onSurfaceVariant' : 'onMinoContainer'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  amount: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  tag: { minHeight: 24, justifyContent: 'center', paddingLeft: 3, paddingRight: 9, borderRadius: radii.pill },
});
