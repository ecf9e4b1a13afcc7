import { useQueryClient } from '@tanstack/react-query';

const FAMILY_RESOURCES = ['me', 'members', 'wallets', 'tickets', 'orders', 'paymentMethods', 'purchases', 'plan'];

/** A change to a member shows in every resource of the family, and the first write creates the family itself. */
export function useInvalidateFamily() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ predicate: ({ queryKey }) => isFamilyQueryKey(queryKey) });
}

function isFamilyQueryKey([resource]: readonly unknown[]): boolean {
  return FAMILY_RESOURCES.includes(String(resource));
}
