import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { parseLiraAmount, toTypedLiraAmount } from '@/helpers/amounts/parseAmount';
import type { AdultFormValues, AdultPermissions } from '@/helpers/family/formSchemas';
import { useFormatters } from '@/hooks/useFormatters';
import { useLanguage } from '@/hooks/useLanguage';
import { Card } from '@/shared/components/Card';
import { Chip, ChipRow } from '@/shared/components/Chip';
import { FormTextField } from '@/shared/components/FormTextField';
import { SwitchRow } from '@/shared/components/SelectionRows';

import { SavedCardPrompt } from './SavedCardPrompt';

export type AdultFormControl = Control<AdultFormValues, unknown, AdultPermissions>;

export function SpendLimitField({ control }: { control: AdultFormControl }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatMoney } = useFormatters();
  const { field: unlimitedField } = useController({ control, name: 'isSpendingUnlimited' });
  const { field: limitField, fieldState } = useController({ control, name: 'spendLimitDaily' });

  const isUnlimited = unlimitedField.value;
  const amount = parseLiraAmount(limitField.value, language);
  const limit = 'value' in amount ? amount.value : 0;

  return (
    <>
      <Card padding={0} style={[styles.card, isUnlimited && styles.switchOnlyCard]}>
        {!isUnlimited && (
          <FormTextField
            control={control}
            name="spendLimitDaily"
            label={t('family.permissions.spendLimit')}
            hint={
              limit > 0
                ? t('family.permissions.spendLimitPerDay', { limit: formatMoney(limit) })
                : t('family.permissions.spendLimitHint')
            }
            icon="currency-try"
            keyboardType="decimal-pad"
            returnKeyType="done"
            autoComplete="off"
          />
        )}
        {!isUnlimited && fieldState.invalid && 'candidates' in amount && (
          <ChipRow isWrapping>
            {amount.candidates.map((candidate) => (
              <Chip
                key={candidate}
                label={formatMoney(candidate)}
                onPress={() => limitField.onChange(toTypedLiraAmount(candidate, language))}
              />
            ))}
          </ChipRow>
        )}
        <SwitchRow title={t('family.permissions.noLimit')} isChecked={isUnlimited} onChange={unlimitedField.onChange} />
      </Card>
      {(isUnlimited || limit > 0) && <SavedCardPrompt />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
  switchOnlyCard: { paddingTop: spacing.xs },
});
