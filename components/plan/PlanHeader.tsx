import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { REMINDER_LEAD_MINUTES } from '@/constants/plan';
import { spacing } from '@/constants/theme';
import { useAreRemindersOn } from '@/hooks/useAreRemindersOn';
import { useFormatters } from '@/hooks/useFormatters';
import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { Note } from '@/shared/components/Note';
import { Text } from '@/shared/components/Text';

import { PlanDateSheet } from './PlanDateSheet';
import { ReminderOfferSheet } from './ReminderOfferSheet';

interface PlanHeaderProps {
  date: string;
  isPast: boolean;
  onSelectDate: (date: string) => void;
  /** Undefined hides the button. */
  onAdd?: () => void;
}

export function PlanHeader({ date, isPast, onSelectDate, onAdd }: PlanHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const areRemindersOn = useAreRemindersOn();
  const [openSheet, setOpenSheet] = useState<'date' | 'reminders' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <Text role="heading" variant="heading">
          {formatDate(date, 'long')}
        </Text>
        {isPast && <Note icon="lock-outline" text={t('plan.pastDay')} />}
        {!isPast && areRemindersOn && (
          <Note icon="bell-ring-outline" text={t('plan.reminders.on', { minutes: REMINDER_LEAD_MINUTES })} />
        )}
        {!isPast && areRemindersOn === false && (
          <Button
            variant="text"
            isCompact
            icon="bell-plus-outline"
            label={t('plan.reminders.turnOn')}
            style={styles.reminderButton}
            onPress={() => setOpenSheet('reminders')}
          />
        )}
      </View>
      <IconButton icon="calendar-month-outline" label={t('plan.chooseDay')} onPress={() => setOpenSheet('date')} />
      {onAdd && <IconButton icon="plus" variant="filled" label={t('plan.addJob')} onPress={onAdd} />}
      <PlanDateSheet
        isOpen={openSheet === 'date'}
        onClose={closeSheet}
        date={date}
        onSelectDate={onSelectDate}
        allowsPastDates
      />
      <ReminderOfferSheet isOpen={openSheet === 'reminders'} onClose={closeSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  reminderButton: { alignSelf: 'flex-start', marginVertical: -spacing.md, paddingHorizontal: 0 },
});
