import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGetChildren } from '@/hooks/apis/members/useGetChildren';
import { Avatar } from '@/shared/components/Avatar';
import { FieldError } from '@/shared/components/Field';
import { ListCard } from '@/shared/components/ListCard';
import { Note } from '@/shared/components/Note';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { RadioRow, SwitchRow } from '@/shared/components/SelectionRows';

import { SpendLimitField, type AdultFormControl } from './SpendLimitField';

const ROLES = ['adult', 'owner'] as const;

function VisibleChildrenField({ control }: { control: AdultFormControl }): ReactElement {
  const { t } = useTranslation();
  const { data: children = [] } = useGetChildren();
  const { field, fieldState } = useController({ control, name: 'canViewChildIds' });

  function setIsVisible(childId: string, isVisible: boolean): void {
    const childIds = children.map(({ id }) => id);
    field.onChange(childIds.filter((id) => (id === childId ? isVisible : field.value.includes(id))));
  }

  return (
    <>
      {children.length > 0 && (
        <>
          <SectionHeader title={t('family.permissions.visibleChildren')} />
          <ListCard>
            {children.map((child) => (
              <SwitchRow
                key={child.id}
                leading={<Avatar avatarId={child.avatarId} />}
                title={child.name}
                isChecked={field.value.includes(child.id)}
                onChange={(isVisible) => setIsVisible(child.id, isVisible)}
              />
            ))}
          </ListCard>
        </>
      )}
      <FieldError message={fieldState.error?.message} />
      <Note icon="eye-off-outline" text={t('family.permissions.newChildrenHidden')} />
    </>
  );
}

export function PermissionFields({ control }: { control: AdultFormControl }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'role' });

  return (
    <>
      <View role="radiogroup" aria-label={t('family.permissions.role')}>
        <ListCard>
          {ROLES.map((role) => (
            <RadioRow
              key={role}
              title={t(`family.roles.${role}.title`)}
              subtitle={t(`family.roles.${role}.description`)}
              isSelected={field.value === role}
              onPress={() => field.onChange(role)}
            />
          ))}
        </ListCard>
      </View>
      {field.value === 'adult' && (
        <>
          <SpendLimitField control={control} />
          <VisibleChildrenField control={control} />
        </>
      )}
    </>
  );
}
