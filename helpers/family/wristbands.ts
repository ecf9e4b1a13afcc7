import type { Child } from './members';

interface CheckIn {
  memberId: string | null;
  usedAt: string | null;
  endsAt: string;
}

/** True from a check-in without a wristband until the session ends or the child returns one at the exit. */
export function isWaitingForWristband(child: Child, tickets: CheckIn[], now: Date): boolean {
  const releaseTime = child.wristbandReleasedAt === null ? 0 : Date.parse(child.wristbandReleasedAt);
  return (
    child.wristbandCode === null &&
    tickets.some(
      ({ memberId, usedAt, endsAt }) =>
        memberId === child.id &&
        usedAt !== null &&
        Date.parse(usedAt) > releaseTime &&
        Date.parse(endsAt) > now.getTime(),
    )
  );
}
