import { z } from 'zod';
import { typedCodeSchema } from '../../common/schemas.js';

export const EMAIL_CODE_LENGTH = 6;

const MAX_EMAIL_LENGTH = 254;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

/** Ignores case and surrounding spaces. A Turkish keyboard capitalizes a leading i as İ. */
export const emailSchema = z
  .string()
  .trim()
  .overwrite((email) => email.replaceAll('İ', 'i').toLowerCase())
  .max(MAX_EMAIL_LENGTH)
  .check(z.email());

export const emailCodeSchema = typedCodeSchema.regex(
  new RegExp(`^\\d{${EMAIL_CODE_LENGTH}}$`),
  `Expected ${EMAIL_CODE_LENGTH} digits`,
);

/** Keyboards differ in whether they send ş as one code point or two. */
export const passwordSchema = z.string().normalize().min(1).max(MAX_PASSWORD_LENGTH);

export const newPasswordSchema = z.string().normalize().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

export type Credential = { password: string } | { code: string };

export function requireOneCredential(
  { password, code }: { password?: string; code?: string },
  context: z.RefinementCtx,
): Credential {
  if (password !== undefined && code === undefined) return { password };
  if (code !== undefined && password === undefined) return { code };
  context.addIssue({ code: 'custom', path: ['password'], message: 'Expected either password or code' });
  return z.NEVER;
}
