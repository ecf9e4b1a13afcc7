import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findConflicts } from '@/helpers/plan/conflicts';
import { createActivityItem, createEventItem, findItemsByReference } from '@/helpers/plan/planItems';
import { suggestMemberIds, suggestStartTime } from '@/helpers/plan/startTimes';
import { useAreRemindersOn } from '@/hooks/useAreRemindersOn';
import { useFormatters } from '@/hooks/useFormatters';
import type { Activity, PlanItem, VenueEvent } from '@/services/api/generated';
import { playHaptic } from '@/services/haptics';
import { showToast } from '@/shared/components/Toast';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { reminderOfferSeen, selectHasSeenReminderOffer } from '@/store/preferencesSlice';

import type { ReminderOfferSheetProps } from './ReminderOfferSheet';
import type { DayPlan } from './useDayPlan';
import { usePlanEditor } from './usePlanEditor';

interface AddToPlan {
  addActivity: (activity: Activity, startTime: string, memberIds: (string | null)[]) => void;
  addEvent: (event: VenueEvent, memberId: string | null) => void;
  /** Removes a planned activity. Adds any other at its first free start, for the children whose age suits it. */
  toggleActivity: (activity: Activity) => void;
  toggleEvent: (event: VenueEvent) => void;
  isPlanned: (refType: PlanItem['refType'], refId: string) => boolean;
  isSaving: boolean;
  /** The caller renders `ReminderOfferSheet` with these props. */
  reminderOffer: ReminderOfferSheetProps;
}

export function useAddToPlan(plan: DayPlan): AddToPlan {
  const { t } = useTranslation();
  const { localize, formatDay } = useFormatters();
  const dispatch = useAppDispatch();
  const { saveEdit, removeItems, isSaving } = usePlanEditor(plan);
  const areRemindersOn = useAreRemindersOn();
  const hasSeenReminderOffer = useAppSelector(selectHasSeenReminderOffer);
  const [isReminderOfferOpen, setIsReminderOfferOpen] = useState(false);

  async function addItems(savedItems: PlanItem[], name: string, time: string): Promise<void> {
    const [conflict] = savedItems.flatMap((item) => findConflicts(item, plan.items));
    const successMessage = conflict
      ? t('plan.toast.addedWithConflict', { name, time, otherName: localize(conflict.otherItem.title) })
      : t('plan.toast.added', { name, time, day: formatDay(plan.date) });
    playHaptic(conflict ? 'warning' : 'impact');

    const isSaved = await saveEdit({ savedItems, successMessage });
    if (isSaved && areRemindersOn === false && !hasSeenReminderOffer) {
      dispatch(reminderOfferSeen());
      setIsReminderOfferOpen(true);
    }
  }

  const addActivity: AddToPlan['addActivity'] = (activity, startTime, memberIds) => {
    const items = memberIds.map((memberId) =>
      createActivityItem(activity, { id: randomUUID(), date: plan.date, startTime, memberId }),
    );
    void addItems(items, localize(activity.name), startTime);
  };

  const addEvent: AddToPlan['addEvent'] = (event, memberId) => {
    void addItems([createEventItem(event, { id: randomUUID(), memberId })], localize(event.title), event.start);
  };

  function addActivityAsSuggested(activity: Activity): void {
    const memberIds = suggestMemberIds(activity, plan.children);
    const startTime = suggestStartTime(activity, { ...plan, memberIds });
    if (startTime) {
      addActivity(activity, startTime, memberIds);
    } else {
      showToast({ message: t('activities.detail.noStartTimes'), tone: 'info' });
    }
  }

  function toggleReference(refType: PlanItem['refType'], refId: string, add: () => void): void {
    const [plannedItem, ...siblingItems] = findItemsByReference(plan.items, refType, refId);
    if (plannedItem) {
      void removeItems(plannedItem, ...siblingItems);
    } else {
      add();
    }
  }

  return {
    addActivity,
    addEvent,
    toggleActivity: (activity) => toggleReference('activity', activity.id, () => addActivityAsSuggested(activity)),
    toggleEvent: (event) => toggleReference('event', event.id, () => addEvent(event, null)),
    isPlanned: (refType, refId) => findItemsByReference(plan.items, refType, refId).length > 0,
    isSaving,
    reminderOffer: { isOpen: isReminderOfferOpen, onClose: () => setIsReminderOfferOpen(false) },
  };
}
