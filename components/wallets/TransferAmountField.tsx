import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { spacing, typography } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useFormatters } from '@/hooks/useFormatters';
import { announceMessage } from '@/services/announcements';
import { playHaptic } from '@/services/haptics';
import { Card } from '@/shared/components/Card';
import { Chip, ChipRow } from '@/shared/components/Chip';
import { Field, FieldBox } from '@/shared/components/Field';
import { IconButton } from '@/shared/components/IconButton';
import { Illustration } from '@/shared/components/Illustration';

const PRESET_AMOUNTS = [5, 10, 20, 50];
const MAX_TEXT_LENGTH = 12;

/** On a 320 pt screen, a longer text needs the coin's room. */
const MAX_TEXT_LENGTH_BESIDE_COIN = 3;

/** A text input cannot size itself to its text, so its width is computed from the width of Nunito's digits. */
const DIGIT_WIDTH = 0.6 * typography.amount.fontSize;

interface TransferAmountFieldProps {
  text: string;
  /** The number in `text`, or null when it holds none. */
  amount: number | null;
  maxAmount: number;
  errorMessage: string | undefined;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function TransferAmountField({
  text,
  amount,
  maxAmount,
  errorMessage,
  onChangeText,
  onSubmit,
}: TransferAmountFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, dark } = useAppTheme();
  const { formatNumber } = useFormatters();
  const [isFocused, setIsFocused] = useState(false);
  const currentAmount = amount ?? 0;
  const presets = [
    ...PRESET_AMOUNTS.filter((value) => value < maxAmount).map((value) => ({
      value,
      label: String(value),
      'aria-label': t('ui.minoAmount', { amount: value }),
    })),
    { value: maxAmount, label: t('wallets.transfer.all', { amount: formatNumber(maxAmount) }) },
  ];

  function stepAmount(step: number): void {
    const newAmount = Math.min(currentAmount + step, maxAmount);
    playHaptic('selection');
    onChangeText(String(newAmount));
    announceMessage(t('ui.minoAmount', { amount: formatNumber(newAmount) }));
  }

  return (
    <Card style={styles.card}>
      <Field label={t('wallets.transfer.amount')} errorMessage={errorMessage}>
        <FieldBox isFocused={isFocused} hasError={Boolean(errorMessage)}>
          <IconButton
            variant="tonal"
            icon="minus"
            label={t('wallets.transfer.decrease')}
            isDisabled={currentAmount <= 1 || maxAmount === 0}
            onPress={() => stepAmount(-1)}
          />
          <View style={styles.value}>
            {text.length <= MAX_TEXT_LENGTH_BESIDE_COIN && <Illustration name="mino-coin" width={36} />}
            <TextInput
              aria-label={t('wallets.transfer.amount')}
              accessibilityHint={errorMessage}
              value={text}
              onChangeText={onChangeText}
              onSubmitEditing={onSubmit}
              onFocus={() => setIsFocused(true)}
              onBlur={() => setIsFocused(false)}
              placeholder="0"
              placeholderTextColor={colors.outline}
              cursorColor={colors.primary}
              keyboardAppearance={dark ? 'dark' : 'light'}
              inputMode="numeric"
              returnKeyType="done"
              autoComplete="off"
              maxLength={MAX_TEXT_LENGTH}
              allowFontScaling={false}
              style={[styles.input, { color: colors.onSurface, width: text.length * DIGIT_WIDTH + spacing.md }]}
            />
          </View>
          <IconButton
            variant="tonal"
            icon="plus"
            label={t('wallets.transfer.increase')}
            isDisabled={currentAmount >= maxAmount}
            onPress={() => stepAmount(1)}
          />
        </FieldBox>
      </Field>
      {maxAmount > 0 && (
        <ChipRow isWrapping>
          {presets.map(({ value, ...labels }) => (
            <View key={value} style={styles.preset}>
              <Chip {...labels} isSelected={value === amount} onPress={() => onChangeText(String(value))} />
            </View>
          ))}
        </ChipRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  preset: { flexGrow: 1, maxWidth: '50%' },
  value: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  input: {
    flexShrink: 1,
    minWidth: 48,
    height: 80,
    padding: 0,
    textAlign: 'center',
    fontFamily: typography.amount.fontFamily,
    fontSize: typography.amount.fontSize,
    // `FieldBox` draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
