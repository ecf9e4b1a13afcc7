import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CHIP_AVATAR_SIZE } from '@/components/plan/AssigneePicker';
import { radii } from '@/constants/theme';
import { listSuitableAges, type ActivityFilters } from '@/helpers/activities/filterActivities';
import type { PlanChild } from '@/helpers/plan/warnings';
import { useFormatters } from '@/hooks/useFormatters';
import type { Activity } from '@/services/api/generated';
import { Avatar } from '@/shared/components/Avatar';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { Chip, ChipRow } from '@/shared/components/Chip';
import { IconTile } from '@/shared/components/Icon';
import { ZoneScene } from '@/shared/components/Illustration';
import { RadioRow } from '@/shared/components/SelectionRows';

const ZONE_THUMBNAIL_SIZE = 40;

interface ActivityFilterBarProps {
  filters: ActivityFilters;
  onChange: (filters: ActivityFilters) => void;
  activities: Activity[];
  familyChildren: PlanChild[];
}

export function ActivityFilterBar({
  filters,
  onChange,
  activities,
  familyChildren,
}: ActivityFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const { localize } = useFormatters();
  const [openSheet, setOpenSheet] = useState<'age' | 'zone' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const zoneNames = new Map(activities.map(({ zoneId, zoneName }) => [zoneId, localize(zoneName)]));
  const selectedZoneName = filters.zoneId === null ? undefined : zoneNames.get(filters.zoneId);

  function changeFilters(changes: Partial<ActivityFilters>): void {
    closeSheet();
    onChange({ ...filters, ...changes });
  }

  return (
    <>
      <ChipRow>
        <Chip
          role="button"
          label={
            filters.age === null ? t('activities.filters.age') : t('activities.filters.ageValue', { age: filters.age })
          }
          trailingIcon="chevron-down"
          isSelected={filters.age !== null}
          onPress={() => setOpenSheet('age')}
        />
        <Chip
          role="button"
          label={selectedZoneName ?? t('activities.filters.zone')}
          trailingIcon="chevron-down"
          isSelected={filters.zoneId !== null}
          onPress={() => setOpenSheet('zone')}
        />
        {(['earns', 'costs'] as const).map((currency) => (
          <Chip
            key={currency}
            role="checkbox"
            label={t(`activities.filters.${currency}`)}
            icon={filters.currency === currency ? 'check' : undefined}
            isSelected={filters.currency === currency}
            onPress={() => changeFilters({ currency: filters.currency === currency ? null : currency })}
          />
        ))}
      </ChipRow>

      <BottomSheet isOpen={openSheet === 'age'} onClose={closeSheet} title={t('activities.filters.ageTitle')}>
        <ChipRow isWrapping>
          <Chip
            label={t('activities.filters.anyAge')}
            isSelected={filters.age === null}
            onPress={() => changeFilters({ age: null })}
          />
          {familyChildren.map(({ id, name, age, avatarId }) => (
            <Chip
              key={id}
              label={t('activities.filters.childAge', { name, age })}
              leading={<Avatar avatarId={avatarId} size={CHIP_AVATAR_SIZE} />}
              onPress={() => changeFilters({ age })}
            />
          ))}
        </ChipRow>
        <ChipRow isWrapping>
          {listSuitableAges(activities).map((age) => (
            <Chip
              key={age}
              label={String(age)}
              aria-label={t('activities.filters.ageValue', { age })}
              isSelected={filters.age === age}
              onPress={() => changeFilters({ age })}
            />
          ))}
        </ChipRow>
      </BottomSheet>

      <BottomSheet isOpen={openSheet === 'zone'} onClose={closeSheet} title={t('activities.filters.zoneTitle')}>
        <View>
          <RadioRow
            title={t('activities.filters.anyZone')}
            leading={<IconTile icon="city-variant-outline" size={ZONE_THUMBNAIL_SIZE} />}
            isSelected={filters.zoneId === null}
            onPress={() => changeFilters({ zoneId: null })}
          />
          {[...zoneNames].map(([zoneId, name]) => (
            <RadioRow
              key={zoneId}
              title={name}
              leading={<ZoneScene zoneId={zoneId} height={ZONE_THUMBNAIL_SIZE} style={styles.zoneThumbnail} />}
              isSelected={filters.zoneId === zoneId}
              onPress={() => changeFilters({ zoneId })}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  zoneThumbnail: { width: ZONE_THUMBNAIL_SIZE, borderRadius: radii.field },
});
