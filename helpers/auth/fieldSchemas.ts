import type { TFunction } from 'i18next';
import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;

export const MAX_NAME_LENGTH = 60;
const MAX_EMAIL_LENGTH = 254;
const MAX_PASSWORD_LENGTH = 128;

export function createNameSchema(t: TFunction): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, t('auth.validation.nameRequired'))
    .max(MAX_NAME_LENGTH, t('auth.validation.tooLong', { maxLength: MAX_NAME_LENGTH }));
}

/** A Turkish keyboard capitalizes a leading i as İ. */
export function createEmailSchema(t: TFunction): z.ZodString {
  return z
    .string()
    .trim()
    .overwrite((email) => email.replaceAll('İ', 'i').toLowerCase())
    .min(1, t('auth.validation.emailRequired'))
    .max(MAX_EMAIL_LENGTH, t('auth.validation.tooLong', { maxLength: MAX_EMAIL_LENGTH }))
    .regex(z.regexes.email, t('auth.validation.emailInvalid'));
}

export function createCurrentPasswordSchema(t: TFunction): z.ZodString {
  return z
    .string()
    .min(1, t('auth.validation.passwordRequired'))
    .max(MAX_PASSWORD_LENGTH, t('auth.validation.tooLong', { maxLength: MAX_PASSWORD_LENGTH }));
}

export function createNewPasswordSchema(t: TFunction): z.ZodString {
  return z
    .string()
    .min(MIN_PASSWORD_LENGTH, t('auth.validation.passwordTooShort', { minLength: MIN_PASSWORD_LENGTH }))
    .max(MAX_PASSWORD_LENGTH, t('auth.validation.tooLong', { maxLength: MAX_PASSWORD_LENGTH }));
}
