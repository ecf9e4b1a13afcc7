import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Appear } from './Appear';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <Appear accessible role="alert" style={styles.error}>
      <Icon name="alert-circle" size={20} color="error" />
      <Text variant="smallStrong" color="error" style={styles.errorText}>
        {message}
      </Text>
    </Appear>
  );
}

interface FieldProps {
  label?: string;
  hint?: string;
  errorMessage?: string;
  children: ReactNode;
}

/** Puts a label above a control, and its error or hint below. */
export function Field({ label, hint, errorMessage, children }: FieldProps): ReactElement {
  return (
    <View style={styles.field}>
      {label ? <Text variant="smallStrong">{label}</Text> : null}
      {children}
      <FieldError message={errorMessage} />
      {hint && !errorMessage ? (
        <Text variant="small" color="onSurfaceVariant">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface FieldBoxProps {
  icon?: IconName;
  isFocused?: boolean;
  hasError?: boolean;
  isDisabled?: boolean;
  isCompact?: boolean;
  children: ReactNode;
}

/** The outlined row around a field's value. */
export function FieldBox({ icon, isFocused, hasError, isDisabled, isCompact, children }: FieldBoxProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.box,
        { borderColor: colors.outline, backgroundColor: isDisabled ? colors.surfaceVariant : colors.surface },
        isCompact && styles.compactBox,
        isFocused && [styles.emphasizedBox, { borderColor: colors.primary }],
        hasError && [styles.emphasizedBox, { borderColor: colors.error }],
      ]}
    >
      {icon && <Icon name={icon} size={22} color="onSurfaceVariant" />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md + 1,
    borderWidth: 1,
    borderRadius: radii.field,
  },
  compactBox: { minHeight: 48 },
  emphasizedBox: { borderWidth: 2, paddingHorizontal: spacing.md },
  error: { flexDirection: 'row', gap: 6 },
  errorText: { flex: 1 },
});
