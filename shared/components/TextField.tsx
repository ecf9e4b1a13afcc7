import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { sizes, spacing, typography } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Field, FieldBox } from './Field';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

export interface TextFieldProps extends TextInputProps {
  label: string;
  isLabelHidden?: boolean;
  icon?: IconName;
  hint?: string;
  errorMessage?: string;
  trailing?: ReactNode;
  /** Masks the text and adds a button that reveals it. */
  isPassword?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  hint,
  errorMessage,
  trailing,
  isPassword = false,
  onFocus,
  onBlur,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, dark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} errorMessage={errorMessage}>
      <FieldBox
        icon={icon}
        isFocused={isFocused}
        hasError={Boolean(errorMessage)}
        isDisabled={props.editable === false}
        isCompact={isLabelHidden}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={errorMessage ?? hint}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          keyboardAppearance={dark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          {...(isPassword && { secureTextEntry: !isRevealed, autoCapitalize: 'none', autoCorrect: false })}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { color: colors.onSurface }, style]}
          {...props}
        />
        {trailing}
        {isPassword && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'ui.hideCharacters' : 'ui.showCharacters')}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.trailingButton}
          />
        )}
      </FieldBox>
    </Field>
  );
}

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      role="searchbox"
      label={props.placeholder}
      isLabelHidden
      icon="magnify"
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        props.value !== '' && (
          <IconButton
            variant="plain"
            icon="close-circle"
            label={t('ui.clearSearch')}
            onPress={() => props.onChangeText('')}
            style={styles.trailingButton}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    fontFamily: typography.caption.fontFamily,
    fontSize: typography.bodyStrong.fontSize,
    // `FieldBox` draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  trailingButton: { marginRight: -spacing.sm },
});
