import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, spacing, type Tone } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Card } from './Card';
import { Divider } from './Divider';

interface ListCardProps {
  children: ReactNode;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

/** A card with a divider between its direct children. */
export function ListCard({ children, tone, style }: ListCardProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card padding={0} tone={tone} style={[styles.card, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface ListCardItemProps {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualized list whose rows together look like a `ListCard`. */
export function ListCardItem({ children, isFirst, isLast }: ListCardItemProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.item,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        isFirst && styles.firstItem,
        isLast && styles.lastItem,
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14 },
  item: { paddingHorizontal: 14, borderLeftWidth: 1, borderRightWidth: 1 },
  firstItem: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastItem: {
    marginBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
