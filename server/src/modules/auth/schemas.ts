import { z } from 'zod';
import { languageSchema, personNameSchema } from '../../common/schemas.js';
import { userSchema } from '../profile/schemas.js';
import {
  emailCodeSchema,
  emailSchema,
  newPasswordSchema,
  passwordSchema,
  requireOneCredential,
} from './credentialSchemas.js';

export const codeRequestSchema = z
  .object({ email: emailSchema, language: languageSchema.optional() })
  .meta({ id: 'EmailCodeRequest' });

export const passwordCheckSchema = z.object({ password: newPasswordSchema }).meta({ id: 'PasswordCheckRequest' });

export const signUpSchema = z
  .object({
    email: emailSchema,
    code: emailCodeSchema,
    password: newPasswordSchema,
    displayName: personNameSchema,
    language: languageSchema,
    termsAccepted: z.literal(true),
    reminderAlertsEnabled: z.boolean().default(false),
    eventAlertsEnabled: z.boolean().default(false),
    marketingConsent: z.boolean().default(false),
    trackingConsent: z.boolean().default(false),
  })
  .meta({ id: 'SignUpRequest' });

export const loginSchema = z
  .object({ email: emailSchema, password: passwordSchema.optional(), code: emailCodeSchema.optional() })
  .transform(({ email, ...credential }, context) => ({ email, ...requireOneCredential(credential, context) }))
  .meta({ id: 'LoginRequest', description: 'Takes either password or code' });

export const passwordResetSchema = z
  .object({ email: emailSchema, code: emailCodeSchema, password: newPasswordSchema })
  .meta({ id: 'PasswordResetRequest' });

export const authResultSchema = z.object({ token: z.string(), user: userSchema }).meta({ id: 'AuthResult' });

export type CodeRequest = z.output<typeof codeRequestSchema>;
export type SignUpRequest = z.output<typeof signUpSchema>;
export type PasswordResetRequest = z.output<typeof passwordResetSchema>;
export type AuthResult = z.output<typeof authResultSchema>;
