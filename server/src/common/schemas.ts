import { z } from 'zod';
import { LANGUAGES } from './localization.js';
import { convertToKurus, convertToLira } from './money.js';

const MIN_DATE = '1900-01-01';
const MAX_DATE = '2199-12-31';
const MAX_NAME_LENGTH = 60;
const MAX_LIRA = 1_000_000;

/** PostgreSQL returns UUIDs in lower case, and use cases compare them as strings. */
export const idSchema = z.uuid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

/** The id that the venue gives a catalog entry, such as `fire-station`. */
export const slugSchema = z.string().regex(/^[a-z0-9][a-z0-9_-]{0,63}$/, 'Expected lower-case letters, digits, - or _');

export const dateSchema = z.iso
  .date('Expected a calendar date as YYYY-MM-DD')
  .refine((date) => date >= MIN_DATE && date <= MAX_DATE, `Expected a date from ${MIN_DATE} to ${MAX_DATE}`);

export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected a time as HH:mm');

export const instantSchema = z.iso.datetime();

export const languageSchema = z.enum(LANGUAGES).meta({ id: 'Language' });

export const localizedTextSchema = z
  .object({ tr: z.string().trim().min(1).max(2000), en: z.string().trim().min(1).max(2000) })
  .meta({ id: 'LocalizedText' });

export const personNameSchema = z
  .string()
  .overwrite((name) => name.normalize().replace(/\s+/g, ' ').trim())
  .min(1)
  .max(MAX_NAME_LENGTH);

export const liraSchema = z
  .number('Expected lira as a number such as 1250.50, without quotes')
  .min(0)
  .max(MAX_LIRA)
  .refine((lira) => convertToLira(convertToKurus(lira)) === lira, 'Expected at most two decimals');

/** Ignores case, spaces and hyphens. A Turkish keyboard's İ and ı both mean I. */
export const typedCodeSchema = z
  .string()
  .max(64)
  .overwrite((code) =>
    code
      .replace(/[\s\p{Dash}]/gu, '')
      .replaceAll('İ', 'I')
      .toUpperCase(),
  )
  .min(1);

export function createListSchema<Item extends z.ZodType>(
  id: string,
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(itemSchema) }).meta({ id });
}
