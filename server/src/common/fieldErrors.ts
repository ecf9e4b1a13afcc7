import { createValidationError, type FieldError } from './ApiError.js';

export function checkField(isValid: boolean, path: string, message: string): FieldError[] {
  return isValid ? [] : [{ path, message }];
}

/** Checks each entry of the list at `listPath`. `checkEntry` returns paths relative to the entry. */
export function checkEntries<Entry>(
  listPath: string,
  entries: Entry[],
  checkEntry: (entry: Entry) => FieldError[],
): FieldError[] {
  return entries.flatMap((entry, index) =>
    checkEntry(entry).map(({ path, message }) => ({ path: `${listPath}.${index}.${path}`, message })),
  );
}

export function checkUniqueIds(listPath: string, entries: { id: string }[]): FieldError[] {
  const seenIds = new Set<string>();
  return checkEntries(listPath, entries, ({ id }) => {
    const isUnique = !seenIds.has(id);
    seenIds.add(id);
    return checkField(isUnique, 'id', `Duplicate id=${id}`);
  });
}

export function assertNoFieldErrors(errors: FieldError[]): void {
  if (errors.length > 0) throw createValidationError(errors);
}
