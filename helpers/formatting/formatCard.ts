/** The no-break space keeps the mask and the digits on one line. */
export function formatCard({ brand, last4 }: { brand: string; last4: string }): string {
  return `${brand} ••••\u00A0${last4}`;
}
