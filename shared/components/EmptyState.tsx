import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { IllustrationName } from '@/constants/artwork';
import { spacing } from '@/constants/theme';

import { Button, type ButtonProps } from './Button';
import { Illustration } from './Illustration';
import { Text } from './Text';

const MAX_ILLUSTRATION_WIDTH = 288;
/** Keeps the action in view on a short screen. */
const ILLUSTRATION_WIDTH_PER_WINDOW_HEIGHT = 0.345;

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  /** Rendered under the actions. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  secondaryAction,
  children,
}: EmptyStateProps): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.state}>
      <Illustration
        name={illustration}
        width={Math.min(MAX_ILLUSTRATION_WIDTH, height * ILLUSTRATION_WIDTH_PER_WINDOW_HEIGHT)}
      />
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="onSurfaceVariant" align="center" style={styles.column}>
          {message}
        </Text>
      ) : null}
      <View style={[styles.column, styles.actions]}>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="text" {...secondaryAction} />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, paddingBottom: spacing.xl },
  column: { width: '100%', maxWidth: 296 },
  actions: { gap: spacing.xs, marginTop: spacing.md },
});
