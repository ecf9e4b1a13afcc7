import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/shared/components/SegmentedControl';

interface FloorSwitchProps {
  floorNumbers: number[];
  value: number;
  onChange: (floorNumber: number) => void;
}

export function FloorSwitch({ floorNumbers, value, onChange }: FloorSwitchProps): ReactElement | null {
  const { t } = useTranslation();
  if (floorNumbers.length < 2) return null;

  const options = floorNumbers.map((floor) => ({ value: floor, label: t('map.floor', { floor }) }));
  return <SegmentedControl options={options} value={value} onChange={onChange} />;
}
