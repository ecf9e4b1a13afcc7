import { randomBytes, randomUUID } from 'node:crypto';
import { saveCard, signUp } from '../accounts';
import type { Backend } from '../backend';
import { getBirthDate } from '../orders';

const CHILD_AGE = 8;

export interface Child {
  id: string;
  wristbandCode: string;
}

export interface Family {
  token: string;
  paymentMethodId: string;
  children: [Child, Child];
}

/** A parent with a saved card and two children who wear wristbands. */
export async function createFamily(backend: Backend): Promise<Family> {
  const email = `${randomUUID()}@example.com`;
  const account = await signUp(backend, { email, password: randomUUID(), displayName: 'Test Parent', language: 'tr' });

  async function createChild(): Promise<Child> {
    const child = {
      name: 'Test Child',
      birthDate: getBirthDate(CHILD_AGE),
      wristbandCode: randomBytes(8).toString('hex'),
    };
    return (await account.api.post<Child>('/members', child)).data;
  }

  return {
    token: account.token,
    paymentMethodId: await saveCard(account),
    children: [await createChild(), await createChild()],
  };
}
