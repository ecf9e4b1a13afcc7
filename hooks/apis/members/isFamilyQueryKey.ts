const FAMILY_RESOURCES = ['me', 'members', 'wallets', 'tickets', 'orders', 'paymentMethods', 'purchases', 'plan'];

/** True for a query whose result depends on the user's family and on their role in it. */
export function isFamilyQueryKey([resource]: readonly unknown[]): boolean {
  return FAMILY_RESOURCES.includes(String(resource));
}
