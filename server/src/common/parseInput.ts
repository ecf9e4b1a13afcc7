import type { z } from 'zod';
import { createValidationError, type FieldError } from './ApiError.js';

/** PostgreSQL rejects NUL, and a lone surrogate has no UTF-8 encoding. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\p{Surrogate}]/u;

function findUnstorableText(value: unknown, path: string[]): FieldError[] {
  if (typeof value === 'string' && UNSTORABLE_CHARACTER_PATTERN.test(value)) {
    return [{ path: path.join('.'), message: 'Contains a NUL character or a lone surrogate' }];
  }
  if (typeof value === 'object' && value !== null) {
    return Object.entries(value).flatMap(([key, child]) => findUnstorableText(child, [...path, key]));
  }
  return [];
}

/** Validates untrusted input, and throws `validation_failed` with the path of each invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  const fields = result.success
    ? findUnstorableText(result.data, [])
    : result.error.issues.map((issue) => ({ path: issue.path.join('.'), message: issue.message }));

  if (!result.success || fields.length > 0) throw createValidationError(fields);
  return result.data;
}
