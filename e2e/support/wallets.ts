import type { Page } from '@playwright/test';
import type { Backend } from '../../dev/backend';
import { addChild } from './family';

/** Credits a positive `amount` to the child's wristband and debits a negative one, as a station does. */
export async function postToWristband(backend: Backend, { wristbandCode }, amount: number, activityId?: string) {
  const request = { wristbandCode, type: amount > 0 ? 'earn' : 'spend', amount: Math.abs(amount), activityId };
  await backend.venue.post('/venue/currency-transactions', request);
}

/** Opens the wallet of Defne, who has a brother, Kerem. */
export async function openWallet({ app, backend, createAccount }, { defneBalance = 0, keremBalance = 0 }) {
  const account = await createAccount();
  const defne = await addChild(backend, account, { name: 'Defne', balance: defneBalance });
  const kerem = await addChild(backend, account, { name: 'Kerem', avatarId: 'child-2', balance: keremBalance });
  await app.open(account);
  await app.navigate('ChildWallet', { memberId: defne.id });
  return { account, defne, kerem };
}

export function getBalance(page: Page, amount: number) {
  return page.getByRole('group', { name: `Balance: ${amount} Mino` });
}

export async function startTransfer(page: Page, amountText: string) {
  await page.getByRole('button', { name: 'Transfer', exact: true }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill(amountText);
}
