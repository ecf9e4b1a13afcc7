import { z } from 'zod';
import { idSchema, instantSchema, languageSchema } from '../../common/schemas.js';
import { ADULT_AVATAR_IDS } from '../auth/tables.js';

export const userSchema = z
  .object({
    id: idSchema,
    displayName: z.string(),
    email: z.string(),
    phone: z.string().nullable(),
    avatarId: z.enum(ADULT_AVATAR_IDS).meta({ id: 'AdultAvatarId' }),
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

export type User = z.output<typeof userSchema>;
