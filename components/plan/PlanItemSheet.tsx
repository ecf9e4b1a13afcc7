import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { formatTimeRange } from '@/helpers/formatting/formatTimeRange';
import { findWarnings } from '@/helpers/plan/warnings';
import { useFormatters } from '@/hooks/useFormatters';
import type { PlanItem } from '@/services/api/generated';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { Note } from '@/shared/components/Note';
import { Text } from '@/shared/components/Text';

import { Attendees } from './Attendees';
import { LocationPortrait } from './LocationPortrait';
import { PlanItemForm, type PlanItemFormProps } from './PlanItemForm';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useOpenDirections } from './useOpenDirections';
import { WarningBanner } from './WarningBanner';

const PORTRAIT_SIZE = 56;

interface PlanItemSheetProps extends Omit<PlanItemFormProps, 'item' | 'onOpenDetails'> {
  itemId: string;
  /** Says why the item cannot be edited. Undefined when it can. */
  readOnlyReason: string | undefined;
}

export function PlanItemSheet({ itemId, readOnlyReason, ...props }: PlanItemSheetProps): ReactElement | null {
  const { plan, onClose } = props;
  const { t } = useTranslation();
  const { localize } = useFormatters();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const openDirections = useOpenDirections();

  // The item stays open if someone else removes it meanwhile, so that an edit in progress is not lost.
  const listedItem = plan.items.find(({ id }) => id === itemId);
  const [lastListedItem, setLastListedItem] = useState(listedItem);
  if (listedItem && listedItem !== lastListedItem) {
    setLastListedItem(listedItem);
  }
  const item = listedItem ?? lastListedItem;
  if (!item) {
    return null;
  }

  function openDetails({ refType, refId }: PlanItem): void {
    onClose();
    if (refType === 'activity') {
      navigation.navigate('Activity', { activityId: refId });
    } else {
      navigation.navigate('Event', { eventId: refId });
    }
  }

  return (
    <BottomSheet isOpen onClose={onClose} aria-label={localize(item.title)}>
      <View style={styles.header}>
        {!isNarrow && <LocationPortrait {...item} size={PORTRAIT_SIZE} />}
        <View style={styles.title}>
          <Text role="heading" variant="title" maxFontSizeMultiplier={1.2}>
            {localize(item.title)}
          </Text>
          <Text variant="small" color="onSurfaceVariant">
            {`${formatTimeRange(item)} · ${t('activities.floor', { floor: item.floor })}`}
          </Text>
        </View>
        {item.isAvailable && (
          <IconButton
            icon="directions"
            variant="tonal"
            label={t('activities.directions')}
            onPress={() => {
              onClose();
              openDirections(item);
            }}
          />
        )}
      </View>
      {readOnlyReason === undefined ? (
        <PlanItemForm {...props} item={item} onOpenDetails={() => openDetails(item)} />
      ) : (
        <>
          <WarningBanner warnings={findWarnings(item, plan)} canChangeTime={false} />
          <Attendees attendees={plan.children.filter(({ id }) => id === item.memberId)} />
          <Note icon="lock-outline" text={readOnlyReason} />
          {item.isAvailable && (
            <Button variant="tonal" label={t('plan.item.details')} onPress={() => openDetails(item)} />
          )}
        </>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
