import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { findActivity, getSchedule } from '@/helpers/plan/planItems';
import { getRemainingStartTimes } from '@/helpers/plan/startTimes';
import { findWarnings } from '@/helpers/plan/warnings';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { PlanItem } from '@/services/api/generated';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { Chip, ChipRow } from '@/shared/components/Chip';
import { Divider } from '@/shared/components/Divider';
import { OfflineBanner } from '@/shared/components/OfflineBanner';
import { SectionHeader } from '@/shared/components/SectionHeader';

import { AssigneePicker } from './AssigneePicker';
import { StartTimePicker } from './StartTimePicker';
import type { DayPlan } from './useDayPlan';
import { usePlanEditor } from './usePlanEditor';
import { WarningBanner } from './WarningBanner';

export interface PlanItemFormProps {
  item: PlanItem;
  plan: DayPlan;
  onClose: () => void;
  onOpenDetails: () => void;
  onMoveItem: (sourceIndex: number, targetIndex: number) => void;
}

export function PlanItemForm({ item, plan, onClose, onOpenDetails, onMoveItem }: PlanItemFormProps): ReactElement {
  const { t } = useTranslation();
  const { localize } = useFormatters();
  const isOnline = useIsOnline();
  const { saveEdit, removeItems, isSaving } = usePlanEditor(plan);
  const [changes, setChanges] = useState<Partial<PlanItem>>({});
  const [errorMessage, setErrorMessage] = useState<string>();

  const draft = { ...item, ...changes };
  const isDirty = draft.startTime !== item.startTime || draft.memberId !== item.memberId;
  const activity = findActivity(plan.activities, item);
  const index = plan.items.findIndex(({ id }) => id === item.id);
  const moves = [
    { icon: 'arrow-up', label: t('plan.item.moveEarlier'), targetIndex: index - 1 } as const,
    { icon: 'arrow-down', label: t('plan.item.moveLater'), targetIndex: index + 1 } as const,
  ].filter(({ targetIndex }) => activity && index >= 0 && plan.items[targetIndex]);

  async function saveDraft(): Promise<void> {
    setErrorMessage(undefined);
    const successMessage = t('plan.toast.updated', { name: localize(item.title) });
    if (!isDirty || (await saveEdit({ savedItems: [draft], successMessage, onError: setErrorMessage }))) {
      onClose();
    }
  }

  return (
    <>
      <OfflineBanner message={t('plan.needsConnection')} />
      <WarningBanner warnings={findWarnings(draft, plan)} canChangeTime={activity !== undefined} />
      {activity && (
        <>
          <SectionHeader title={t('plan.item.startTime')} />
          <StartTimePicker
            startTimes={[...new Set([item.startTime, ...getRemainingStartTimes(activity, plan.date, plan.now)])].sort()}
            value={draft.startTime}
            onChange={(startTime) => setChanges({ ...changes, ...getSchedule(activity, plan.date, startTime) })}
          />
        </>
      )}
      {item.isAvailable && (
        <>
          <AssigneePicker
            options={plan.children}
            value={draft.memberId}
            onChange={(memberId) => setChanges({ ...changes, memberId })}
          />
          <Divider />
          <ChipRow isWrapping>
            {moves.map(({ icon, label, targetIndex }) => (
              <Chip
                key={icon}
                icon={icon}
                label={label}
                isDisabled={isDirty || !isOnline}
                onPress={() => {
                  onClose();
                  onMoveItem(index, targetIndex);
                }}
              />
            ))}
            <Chip label={t('plan.item.details')} isDisabled={isDirty} onPress={onOpenDetails} />
          </ChipRow>
        </>
      )}
      {errorMessage !== undefined && <Banner tone="error" message={errorMessage} />}
      <View style={styles.actions}>
        <Button
          variant="dangerTonal"
          icon="trash-can-outline"
          label={t('plan.item.remove')}
          isDisabled={!isOnline || isSaving}
          style={styles.remove}
          onPress={() => {
            onClose();
            void removeItems(item);
          }}
        />
        {item.isAvailable && (
          <Button
            label={t('plan.item.save')}
            isBusy={isSaving}
            isDisabled={!isOnline}
            style={styles.save}
            onPress={() => void saveDraft()}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  remove: { flexGrow: 1 },
  save: { flexGrow: 8 },
});
