export function formatCard({ brand, last4 }: { brand: string; last4: string }): string {
  return `${brand} •••• ${last4}`;
}
