export function formatOrderNumber(sequenceNumber: number): string {
  return `MK-${sequenceNumber}`;
}

export function parseOrderNumber(orderNumber: string): number {
  return Number(orderNumber.replace(/\D/g, ''));
}
