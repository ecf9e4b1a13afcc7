import type { CurrencyTransactionPage, CurrencyTransactionType, TransactionCategory } from '@/services/api/generated';

const CATEGORIES_BY_TYPE: Record<CurrencyTransactionType, TransactionCategory> = {
  earn: 'earn',
  entry_grant: 'earn',
  spend: 'spend',
  transfer_in: 'transfer',
  transfer_out: 'transfer',
};

/** Merges `pages` into one page of `category`. Returns null when they hold no such row but later pages might. */
export function filterHistory(
  pages: CurrencyTransactionPage[],
  category: TransactionCategory,
): CurrencyTransactionPage | null {
  const items = pages.flatMap((page) => page.items).filter(({ type }) => CATEGORIES_BY_TYPE[type] === category);
  const nextCursor = pages.at(-1)?.nextCursor ?? null;
  return items.length === 0 && nextCursor !== null ? null : { items, nextCursor };
}
