/** The form offers these instead of a number field, so that nobody types a real card into it. */
export const TEST_CARDS = [
  { brand: 'Visa', last4: '4242', declineReason: null },
  { brand: 'Mastercard', last4: '4444', declineReason: null },
  { brand: 'Troy', last4: '9995', declineReason: 'insufficient_funds' },
] as const;
