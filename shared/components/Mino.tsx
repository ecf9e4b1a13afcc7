import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type ColorToken, radii, spacing, type TextVariant, typography } from '@/constants/theme';
import { formatMinoAmount } from '@/helpers/formatting/formatMinoAmount';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useLanguage } from '@/hooks/useLanguage';

import { Illustration } from './Illustration';
import { Text } from './Text';

interface MinoAmountProps {
  amount: number;
  /** Adds a plus sign to a positive `amount`. */
  isSigned?: boolean;
  variant?: TextVariant;
  color?: ColorToken;
}

export function MinoAmount({ amount, isSigned = false, variant = 'title', color }: MinoAmountProps): ReactElement {
  const { t } = useTranslation();
  const text = formatMinoAmount(amount, isSigned, useLanguage());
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
