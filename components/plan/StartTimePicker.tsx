import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/shared/components/Chip';

const COLLAPSED_TIME_COUNT = 7;
const EARLIER_TIME_COUNT = 2;

interface StartTimePickerProps {
  startTimes: string[];
  value: string | undefined;
  onChange: (startTime: string) => void;
}

/** Shows the times around the suggested one until the user asks for all of them. */
export function StartTimePicker({ startTimes, value, onChange }: StartTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  // Once the user picks a time, the visible times stay where they are.
  const [fixedFirstIndex, setFixedFirstIndex] = useState<number>();

  const valueIndex = startTimes.findIndex((startTime) => startTime === value);
  const lastFirstIndex = startTimes.length - COLLAPSED_TIME_COUNT;
  const firstIndex = fixedFirstIndex ?? Math.max(0, Math.min(valueIndex - EARLIER_TIME_COUNT, lastFirstIndex));
  const visibleTimes = isExpanded ? startTimes : startTimes.slice(firstIndex, firstIndex + COLLAPSED_TIME_COUNT);

  return (
    <ChipRow isWrapping>
      {visibleTimes.map((startTime) => (
        <Chip
          key={startTime}
          label={startTime}
          isSelected={startTime === value}
          onPress={() => {
            setFixedFirstIndex(firstIndex);
            onChange(startTime);
          }}
        />
      ))}
      {visibleTimes.length < startTimes.length && (
        <Chip label={t('plan.moreTimes')} trailingIcon="chevron-down" onPress={() => setIsExpanded(true)} />
      )}
    </ChipRow>
  );
}
