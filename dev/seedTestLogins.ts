import { saveCard, signUp, type AccountDetails } from './accounts';
import type { Backend } from './backend';
import { runSql } from './databases';
import { getBirthDate } from './orders';

const PASSWORD = 'minikent-dev';

export const TEST_LOGINS = {
  parent: { email: 'parent@example.com', password: PASSWORD, displayName: 'Test Parent', language: 'en' },
  adult: { email: 'adult@example.com', password: PASSWORD, displayName: 'Test Adult', language: 'tr' },
} satisfies Record<string, AccountDetails>;

const CHILDREN = [
  { name: 'Defne', age: 8, avatarId: 'child-1', wristbandCode: 'DEV1', balance: 85 },
  { name: 'Kerem', age: 5, avatarId: 'child-2', wristbandCode: 'DEV2', balance: 45 },
];

/** Creates a parent with two children and a saved card, and an adult who sees one child. Existing logins stay as they are. */
export async function seedTestLogins(backend: Backend): Promise<void> {
  const emails = Object.values(TEST_LOGINS).map(({ email }) => email);
  const existingUsers = await runSql(backend.databaseUrl, 'SELECT FROM users WHERE email = ANY($1)', [emails]);
  if (existingUsers.length > 0) return;

  const parent = await signUp(backend, TEST_LOGINS.parent);
  await saveCard(parent);

  const childIds: string[] = [];
  for (const { age, balance, ...child } of CHILDREN) {
    const { data: member } = await parent.api.post<{ id: string }>('/members', {
      ...child,
      birthDate: getBirthDate(age),
    });
    childIds.push(member.id);
    await backend.venue.post('/venue/currency-transactions', {
      wristbandCode: child.wristbandCode,
      type: 'earn',
      amount: balance,
      activityId: 'fire-station',
    });
  }

  const adult = await signUp(backend, TEST_LOGINS.adult);
  const { data: invite } = await parent.api.post<{ code: string }>('/invites', {
    role: 'adult',
    spendLimitDaily: 200,
    canViewChildIds: childIds.slice(0, 1),
  });
  await adult.api.post('/invites/accept', { code: invite.code });
}
