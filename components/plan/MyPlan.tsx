import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { reorderPlanItems } from '@/helpers/plan/reorderPlanItems';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { playHaptic } from '@/services/haptics';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { Note } from '@/shared/components/Note';
import { QueryContent } from '@/shared/components/QueryContent';
import { useContentPadding } from '@/shared/components/ScreenFrame';
import { SkeletonCards } from '@/shared/components/Skeleton';
import { showToast } from '@/shared/components/Toast';

import { DragScrollView } from './DragScrollView';
import { PlanHeader } from './PlanHeader';
import { PlanItemSheet } from './PlanItemSheet';
import { PlanTimeline } from './PlanTimeline';
import { useDayPlan } from './useDayPlan';
import { usePlanDate } from './usePlanDate';
import { usePlanEditor } from './usePlanEditor';

interface MyPlanProps {
  openItemId: string | undefined;
  onOpenItem: (itemId: string | undefined) => void;
  onBrowseJobs: () => void;
}

export function MyPlan({ openItemId, onOpenItem, onBrowseJobs }: MyPlanProps): ReactElement {
  const { t } = useTranslation();
  const { localize } = useFormatters();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { shownDate: date, today, selectDate } = usePlanDate();
  const plan = useDayPlan(date);
  const { saveEdit } = usePlanEditor(plan);
  const refreshControl = useRefreshControl(plan.query.refetch);
  const padding = useContentPadding({});

  const isPast = date < today;
  const isEditable = plan.isParent && !isPast;
  const readOnlyReason = isPast ? t('plan.pastDay') : t('plan.parentsOnly');
  // The stored plan can predate the item, so only a fresh plan proves that it is gone.
  const isPlanFresh = plan.query.isSuccess && !plan.query.isFetching;
  const isOpenItemGone = openItemId !== undefined && isPlanFresh && !plan.items.some(({ id }) => id === openItemId);
  const planMyDayAction = {
    label: t('plan.myDay.title'),
    icon: 'auto-fix',
    isDisabled: !isOnline,
    onPress: () => navigation.navigate('PlanMyDay', { date }),
  } as const;

  function showDate(nextDate: string): void {
    onOpenItem(undefined);
    selectDate(nextDate);
  }

  function moveItem(sourceIndex: number, targetIndex: number): void {
    const reorderedItems = reorderPlanItems(plan.items, { ...plan, sourceIndex, targetIndex });
    const movedItem = reorderedItems?.[targetIndex];
    if (!reorderedItems || !movedItem) {
      playHaptic('warning');
      showToast({ message: t('plan.toast.cannotMove'), tone: 'info' });
      return;
    }
    void saveEdit({
      savedItems: reorderedItems.filter(
        ({ id, startTime }, index) => id !== plan.items[index]?.id || startTime !== plan.items[index].startTime,
      ),
      successMessage: t('plan.toast.moved', { name: localize(movedItem.title), time: movedItem.startTime }),
    });
  }

  function renderEmptyState(): ReactElement {
    if (isEditable) {
      return (
        <EmptyState
          illustration="empty-plan"
          title={t('plan.empty.title')}
          message={t('plan.empty.body')}
          action={planMyDayAction}
          secondaryAction={{ label: t('plan.browseJobs'), onPress: onBrowseJobs }}
        />
      );
    }
    return (
      <EmptyState
        illustration="empty-plan"
        title={isPast ? t('plan.empty.pastTitle') : t('plan.empty.title')}
        message={isPast ? t('plan.empty.pastBody') : t('plan.empty.adultBody')}
        action={{ label: t('plan.browseJobs'), onPress: onBrowseJobs }}
      />
    );
  }

  // A dragged row must be drawn over its neighbours, which the cells of a virtualized list prevent.
  return (
    <DragScrollView
      key={date}
      tabIndex={0}
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, padding]}
    >
      <PlanHeader date={date} isPast={isPast} onSelectDate={showDate} onAdd={isEditable ? onBrowseJobs : undefined} />
      {isOpenItemGone && <Banner message={t('plan.itemGone')} />}
      <QueryContent
        query={plan.query}
        skeleton={<SkeletonCards thumbnailSize={56} />}
        offlineMessage={isEditable ? t('plan.needsConnection') : undefined}
      >
        {(items) =>
          items.length === 0 ? (
            renderEmptyState()
          ) : (
            <>
              <PlanTimeline
                plan={plan}
                isPast={isPast}
                isEditable={isEditable && isOnline}
                onOpenItem={({ id }) => onOpenItem(id)}
                onMoveItem={moveItem}
              />
              {isEditable && <Button variant="tonal" {...planMyDayAction} />}
              {!isPast && !plan.isParent && <Note icon="lock-outline" text={readOnlyReason} />}
              {!isPast && <Note text={t('plan.notReservation')} />}
            </>
          )
        }
      </QueryContent>
      {openItemId !== undefined && (
        <PlanItemSheet
          key={openItemId}
          itemId={openItemId}
          plan={plan}
          readOnlyReason={isEditable ? undefined : readOnlyReason}
          onClose={() => onOpenItem(undefined)}
          onMoveItem={moveItem}
        />
      )}
    </DragScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
});
