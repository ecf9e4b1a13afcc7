import type { ChildWithBalance } from '@/helpers/wallets/childWithBalance';

import { useGetChildren } from '../members/useGetChildren';
import { useGetWallets } from './useGetWallets';

/** Joins the visible children with their balances, as one query result. `dataUpdatedAt` is that of the balances. */
export function useGetChildWallets() {
  const children = useGetChildren();
  const wallets = useGetWallets();
  const balances = wallets.data && new Map(wallets.data.map((wallet) => [wallet.memberId, wallet.balance]));
  // A child who was just added can precede their wallet, which starts at 0.
  const data: ChildWithBalance[] | undefined =
    balances && children.data?.map((child) => ({ ...child, balance: balances.get(child.id) ?? 0 }));

  return {
    data,
    error: wallets.error ?? children.error,
    isFetching: wallets.isFetching || children.isFetching,
    isRefetchError: wallets.isRefetchError,
    dataUpdatedAt: wallets.dataUpdatedAt,
    refetch: () => Promise.all([children.refetch(), wallets.refetch()]),
  };
}
