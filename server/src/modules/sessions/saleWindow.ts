import { addMinutes } from 'date-fns/addMinutes';

const SALE_CUTOFF_MINUTES = 60;

/** A session is on sale while its `endsAt` is after the returned instant. For use in SQL conditions. */
export function getSaleCutoff(now: Date): Date {
  return addMinutes(now, SALE_CUTOFF_MINUTES);
}

/** Ignores the remaining seats: a full session is refused at payment, with `session_full`. */
export function isSessionOnSale(session: { endsAt: Date; cancelledAt: Date | null }, now: Date): boolean {
  return session.cancelledAt === null && session.endsAt > getSaleCutoff(now);
}
