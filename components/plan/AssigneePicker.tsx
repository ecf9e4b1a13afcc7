import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlanChild } from '@/helpers/plan/warnings';
import { Avatar } from '@/shared/components/Avatar';
import { Chip, ChipRow } from '@/shared/components/Chip';
import { SectionHeader } from '@/shared/components/SectionHeader';

export const CHIP_AVATAR_SIZE = 26;

interface AssigneePickerProps {
  options: PlanChild[];
  /** Null means everyone. */
  value: string | null;
  onChange: (memberId: string | null) => void;
}

/** Renders nothing for a family without children. */
export function AssigneePicker({ options, value, onChange }: AssigneePickerProps): ReactElement | null {
  const { t } = useTranslation();

  if (options.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('plan.whoIsGoing')} />
      <ChipRow isWrapping>
        {options.map(({ id, name, avatarId }) => (
          <Chip
            key={id}
            label={name}
            leading={<Avatar avatarId={avatarId} size={CHIP_AVATAR_SIZE} />}
            isSelected={id === value}
            onPress={() => onChange(id)}
          />
        ))}
        <Chip label={t('plan.everyone')} isSelected={value === null} onPress={() => onChange(null)} />
      </ChipRow>
    </>
  );
}
