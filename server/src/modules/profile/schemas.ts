import { z } from 'zod';
import { idSchema, instantSchema, languageSchema, personNameSchema } from '../../common/schemas.js';
import { emailCodeSchema, emailSchema, newPasswordSchema, passwordSchema } from '../auth/credentialSchemas.js';
import { ADULT_AVATAR_IDS } from '../auth/tables.js';

const MAX_TYPED_PHONE_LENGTH = 32;

const avatarIdSchema = z.enum(ADULT_AVATAR_IDS).meta({ id: 'AdultAvatarId' });

/** Converts to E.164. A ten-digit number without a country code is Turkish. */
function normalizePhone(phone: string): string {
  return phone
    .replace(/[\s().\p{Dash}\p{Format}]/gu, '')
    .replace(/^00/, '+')
    .replace(/^(?:\+?90)?0?([1-9]\d{9})$/, '+90$1');
}

const phoneSchema = z
  .string()
  .max(MAX_TYPED_PHONE_LENGTH)
  .overwrite(normalizePhone)
  .refine(
    (phone) => /^\+(90\d{10}|(?!90)[1-9]\d{6,14})$/.test(phone),
    'Expected a Turkish number or one with a country code',
  );

export const userSchema = z
  .object({
    id: idSchema,
    displayName: z.string(),
    email: z.string(),
    phone: z.string().nullable(),
    avatarId: avatarIdSchema,
    language: languageSchema,
    reminderAlertsEnabled: z.boolean(),
    eventAlertsEnabled: z.boolean(),
    marketingConsent: z.boolean(),
    trackingConsent: z.boolean(),
    /** A user without a family has the `owner` role: their first write creates one. */
    role: z.enum(['owner', 'adult']).meta({ id: 'UserRole' }),
    memberId: idSchema.nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'User' });

export const profileChangesSchema = z
  .object({
    displayName: personNameSchema,
    phone: phoneSchema.nullable(),
    avatarId: avatarIdSchema,
    language: languageSchema,
    reminderAlertsEnabled: z.boolean(),
    eventAlertsEnabled: z.boolean(),
    marketingConsent: z.boolean(),
    trackingConsent: z.boolean(),
  })
  .partial()
  .meta({ id: 'UpdateMeRequest' });

export const emailChangeSchema = z
  .object({ email: emailSchema, code: emailCodeSchema, password: passwordSchema })
  .meta({ id: 'ChangeEmailRequest', description: 'code is the one sent to the new address' });

export const passwordChangeSchema = z
  .object({ currentPassword: passwordSchema, newPassword: newPasswordSchema })
  .meta({ id: 'ChangePasswordRequest' });

export type ProfileChanges = z.output<typeof profileChangesSchema>;
export type EmailChange = z.output<typeof emailChangeSchema>;
export type PasswordChange = z.output<typeof passwordChangeSchema>;
export type User = z.output<typeof userSchema>;
