import { createChild } from '@/tests/support/createMember';

import { isWaitingForWristband } from './wristbands';

const NOW = new Date('2027-06-12T09:00:00Z');
const TICKET = { memberId: 'member-defne', usedAt: '2027-06-12T07:00:00Z', endsAt: '2027-06-12T11:00:00Z' };

it.each([
  ['is checked in without a wristband', true, {}, {}],
  ['returned a wristband on an earlier visit', true, { wristbandReleasedAt: '2027-05-01T11:00:00Z' }, {}],
  ['wears a wristband', false, { wristbandCode: '4F72' }, {}],
  ['has not checked in', false, {}, { usedAt: null }],
  ['has a sibling who checked in', false, {}, { memberId: 'member-kerem' }],
  ['was in a session that has ended', false, {}, { endsAt: '2027-06-12T08:00:00Z' }],
  ['has left through the exit', false, { wristbandReleasedAt: '2027-06-12T08:30:00Z' }, {}],
])('for a child who %s returns %s', (_description, expected, childOverrides, ticketOverrides) => {
  const child = createChild({ wristbandCode: null, ...childOverrides });

  expect(isWaitingForWristband(child, [{ ...TICKET, ...ticketOverrides }], NOW)).toBe(expected);
});
