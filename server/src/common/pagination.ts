import { z } from 'zod';

const DEFAULT_PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 100;

/** A cursor is the sequence number of the previous page's last row. Pages run from newest to oldest. */
export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/, 'Expected the nextCursor of the previous page')
    .optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  id: string,
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() }).meta({ id });
}

/** Select `rowLimit` rows below `sequenceBound`. The extra row shows whether another page follows. */
export function getPageBounds(query: PageQuery): { sequenceBound: number; rowLimit: number } {
  return { sequenceBound: Number(query.cursor ?? Number.MAX_SAFE_INTEGER), rowLimit: query.limit + 1 };
}

export function createPage<Row extends { sequenceNumber: number }, Item>(
  rows: Row[],
  query: PageQuery,
  mapRow: (row: Row) => Item,
): Page<Item> {
  const lastRow = rows.length > query.limit ? rows[query.limit - 1] : undefined;
  return {
    items: rows.slice(0, query.limit).map(mapRow),
    nextCursor: lastRow ? String(lastRow.sequenceNumber) : null,
  };
}
