import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing, type Tone } from '@/constants/theme';
import { ListRow } from '@/shared/components/ListRow';

import { DateTile } from './DateTile';

/** In points at the default text size. Below it, a tag beside the text would leave too little room. */
const MIN_WIDTH_FOR_TRAILING_TAG = 360;

interface VisitRowProps {
  date: string;
  dateTone: Tone;
  title: string;
  subtitle: string;
  statusTag: ReactElement;
  onPress: () => void;
}

/** One past visit or order in a list. */
export function VisitRow({ date, dateTone, statusTag, ...props }: VisitRowProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isTagTrailing = width / fontScale >= MIN_WIDTH_FOR_TRAILING_TAG;

  return (
    <ListRow
      leading={<DateTile date={date} tone={dateTone} />}
      trailing={isTagTrailing ? statusTag : undefined}
      {...props}
    >
      {!isTagTrailing && <View style={styles.tagRow}>{statusTag}</View>}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  tagRow: { flexDirection: 'row', marginTop: spacing.xs },
});
