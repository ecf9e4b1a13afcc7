import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Field } from './Field';
import { Text } from './Text';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  /** Read by screen readers. */
  label: string;
  value: string;
  onChange: (code: string) => void;
  onComplete?: (code: string) => void;
  errorMessage?: string;
  autoFocus?: boolean;
}

/** One transparent input lies over the cells, so that paste and one-time-code autofill work. */
export function CodeInput({
  label,
  value,
  onChange,
  onComplete,
  errorMessage,
  autoFocus,
}: CodeInputProps): ReactElement {
  const { colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : -1;

  // `maxLength` would truncate a pasted "123 456" before its space is removed.
  const handleChangeText = (text: string) => {
    const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    onChange(code);
    if (code.length === CODE_LENGTH && code !== value) {
      onComplete?.(code);
    }
  };

  return (
    <Field errorMessage={errorMessage}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                { backgroundColor: colors.surface, borderColor: colors.outline },
                index === activeIndex && { borderWidth: 2, borderColor: colors.primary },
                Boolean(errorMessage) && { borderWidth: 2, borderColor: colors.error },
              ]}
            >
              {index === activeIndex && index === value.length ? (
                <View style={[styles.caret, { backgroundColor: colors.primary }]} />
              ) : (
                <Text variant="title" maxFontSizeMultiplier={1.4}>
                  {value[index]}
                </Text>
              )}
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus={autoFocus}
          inputMode="numeric"
          autoComplete="one-time-code"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  cell: {
    flex: 1,
    maxWidth: 52,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.field,
  },
  caret: { width: 2, height: 26 },
  // iOS ignores touches on a view whose opacity is 0.01 or less. `caretHidden` would disable paste on Android.
  input: { opacity: 0.02, color: 'transparent' },
});
