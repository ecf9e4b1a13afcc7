import type { TFunction } from 'i18next';
import { z } from 'zod';

import { parseLiraAmount } from '@/helpers/amounts/parseAmount';
import { MAX_NAME_LENGTH } from '@/helpers/auth/fieldSchemas';
import { getAgeOnDate } from '@/helpers/dates/age';
import { isCalendarDate } from '@/helpers/dates/calendarDate';
import { formatMoney } from '@/helpers/formatting/formatNumber';
import type { Language } from '@/locales';
import type { AdultRole, ChildAvatarId } from '@/services/api/generated';

import { INVITE_CODE_LENGTH, normalizeTypedCode } from './codes';

const MAX_CHILD_AGE = 17;
const MAX_SPEND_LIMIT_TRY = 1_000_000;
const WRISTBAND_CODE_PATTERN = /^[A-Z0-9]{2,32}$/;

export interface ChildFormValues {
  avatarId: ChildAvatarId;
  name: string;
  birthDate: string;
  wristbandCode: string;
}

export type ChildProfile = Omit<ChildFormValues, 'wristbandCode'> & { wristbandCode: string | null };

export interface AdultFormValues {
  name: string;
  role: AdultRole;
  isSpendingUnlimited: boolean;
  spendLimitDaily: string;
  canViewChildIds: string[];
}

export type AdultPermissions = Pick<AdultFormValues, 'name' | 'role' | 'canViewChildIds'> & {
  spendLimitDaily: number | null;
};

function createNameSchema(t: TFunction): z.ZodString {
  return z
    .string()
    .trim()
    .max(MAX_NAME_LENGTH, t('auth.validation.tooLong', { maxLength: MAX_NAME_LENGTH }));
}

/** `savedBirthDate` stays valid after the child outgrows the age limit. */
export function createChildSchema(
  t: TFunction,
  today: string,
  savedBirthDate?: string,
): z.ZodType<ChildProfile, ChildFormValues> {
  return z.object({
    avatarId: z.custom<ChildAvatarId>(),
    name: createNameSchema(t).min(1, t('family.validation.nameRequired')),
    birthDate: z
      .string()
      .refine(isCalendarDate, t('family.validation.birthDateInvalid'))
      .refine((date) => date <= today, t('family.validation.birthDateInFuture'))
      .refine(
        (date) => date === savedBirthDate || getAgeOnDate(date, today) <= MAX_CHILD_AGE,
        t('family.validation.birthDateTooOld', { maxAge: MAX_CHILD_AGE }),
      ),
    wristbandCode: z
      .string()
      .overwrite(normalizeTypedCode)
      .refine((code) => code === '' || WRISTBAND_CODE_PATTERN.test(code), t('family.validation.wristbandCodeInvalid'))
      .transform((code) => code || null),
  });
}

export function createAdultSchema(t: TFunction, language: Language): z.ZodType<AdultPermissions, AdultFormValues> {
  return z
    .object({
      name: createNameSchema(t),
      role: z.custom<AdultRole>(),
      isSpendingUnlimited: z.boolean(),
      spendLimitDaily: z.string(),
      canViewChildIds: z.array(z.string()),
    })
    .transform(({ isSpendingUnlimited, spendLimitDaily, ...values }, context) => {
      if (values.role === 'owner' || isSpendingUnlimited) {
        return { ...values, spendLimitDaily: null };
      }

      const amount = parseLiraAmount(spendLimitDaily, language);
      if ('value' in amount && amount.value <= MAX_SPEND_LIMIT_TRY) {
        return { ...values, spendLimitDaily: amount.value };
      }

      const message = t(`family.validation.spendLimit.${'error' in amount ? amount.error : 'too_large'}`, {
        maxAmount: formatMoney(MAX_SPEND_LIMIT_TRY, language),
      });
      context.addIssue({ code: 'custom', path: ['spendLimitDaily'], message });
      return z.NEVER;
    });
}

export function createJoinSchema(t: TFunction): z.ZodType<{ code: string }, { code: string }> {
  return z.object({
    code: z
      .string()
      .overwrite(normalizeTypedCode)
      .length(INVITE_CODE_LENGTH, t('family.validation.inviteCodeLength', { length: INVITE_CODE_LENGTH })),
  });
}
