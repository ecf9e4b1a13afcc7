const MAX_POSITION_AGE_MS = 10 * 60_000;

/** Both arguments are epoch milliseconds. A stale position is confirmed before a route starts from it. */
export function isPositionStale(recordedAt: number, now: number): boolean {
  return now - recordedAt > MAX_POSITION_AGE_MS;
}
