export function formatTimeRange({ startTime, endTime }: { startTime: string; endTime: string }): string {
  return `${startTime}–${endTime}`;
}
