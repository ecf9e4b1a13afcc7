import { buyTickets } from '../../dev/orders';
import { addAdult, addChild, createWristbandCode } from '../support/family';
import { expect, test } from '../support/fixtures';

test('a second user joins by code and sees only the allowed child', async ({ page, app, backend, createAccount }) => {
  const parent = await createAccount();
  await addChild(backend, parent, { name: 'Defne', balance: 122 });
  await addChild(backend, parent, { name: 'Kerem', balance: 97 });
  await app.open(parent);
  await page.getByRole('tab', { name: 'Family' }).click();
  await page.getByRole('button', { name: 'Invite adult' }).click();
  await page.getByRole('textbox', { name: 'Daily spending limit' }).fill('200,50');
  await page.getByRole('switch', { name: 'Kerem' }).click();
  await page.getByRole('button', { name: 'Create invite code' }).click();
  const code = await page.getByRole('img', { name: /^Invite code/ }).innerText();
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  const guest = await createAccount({ displayName: 'Ayşe' });
  await page.getByRole('button', { name: 'I already have an account' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(guest.email);
  await page.getByLabel('Password', { exact: true }).fill(guest.password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.getByRole('tab', { name: 'Family' }).click();
  await page.getByRole('button', { name: 'I have an invite code' }).click();
  await page.getByRole('textbox', { name: 'Invite code' }).fill(code.toLowerCase());
  await page.getByRole('button', { name: 'Join family' }).click();

  await expect(page.getByRole('button', { name: /Kerem.*Wristband.*97 Mino/ })).toBeVisible();
  await expect(page.getByText('₺0.00 of ₺200.50 today')).toBeVisible();
  await expect(page.getByText('Defne')).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Add child' })).toHaveCount(0);
});

test("a removed adult's open screen loses the family", async ({ page, app, backend, createAccount }) => {
  const parent = await createAccount();
  const guest = await createAccount({ displayName: 'Ayşe' });
  const child = await addChild(backend, parent);
  const member = await addAdult(parent, guest, { canViewChildIds: [child.id] });
  await app.open(guest);
  await app.navigate('Family');
  await expect(page.getByText('Ayşe (you)')).toBeVisible();

  await parent.api.delete(`/members/${member.id}`);

  await expect(page.getByRole('heading', { name: 'The costumes are ready!' })).toBeVisible();
  await expect(page.getByText('Defne')).toHaveCount(0);
});

test('removing a child from their wallet moves the balance to a sibling', async ({
  page,
  app,
  backend,
  createAccount,
}) => {
  const parent = await createAccount();
  await addChild(backend, parent, { name: 'Defne', balance: 50 });
  await addChild(backend, parent, { name: 'Kerem', balance: 10 });
  await app.open(parent);
  await app.navigate('Family');

  await page.getByRole('button', { name: /Defne.*Wristband/ }).click();
  await page.getByRole('button', { name: /^Edit/ }).click();
  await page.getByRole('button', { name: 'Remove child' }).click();
  await page.getByRole('button', { name: 'Transfer and remove' }).click();

  await expect(page.getByRole('button', { name: /Kerem.*Wristband.*60 Mino/ })).toBeVisible();
});

test('Home prompts for the wristband of a checked-in child', async ({ page, app, backend, createAccount }) => {
  const parent = await createAccount();
  const child = await addChild(backend, parent, { wristbandCode: null });
  await buyTickets(parent, { sessionId: backend.openSessionId, holders: [{ memberId: child.id }] });
  const { data: tickets } = await parent.api.get('/tickets');
  await backend.venue.post('/venue/check-ins', { qrPayload: tickets.items[0].qrPayload });
  const wristbandCode = createWristbandCode();
  await app.open(parent);

  await page.getByRole('button', { name: 'Link wristband' }).click();
  await page.getByRole('textbox', { name: 'Wristband code' }).fill(wristbandCode);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Changes saved')).toBeVisible();
  await backend.venue.post('/venue/currency-transactions', { wristbandCode, type: 'earn', amount: 12 });

  await expect(page.getByRole('button', { name: 'Defne 62 Mino' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Link wristband' })).toHaveCount(0);
});

test("the phone drops a child's stored history when a parent hides the child", async ({
  page,
  app,
  backend,
  createAccount,
}) => {
  const [parent, guest] = [await createAccount(), await createAccount()];
  const child = await addChild(backend, parent, { balance: 50 });
  const member = await addAdult(parent, guest, { canViewChildIds: [child.id] });
  const readStoredQueries = () => page.evaluate(() => localStorage.getItem('persist:queryCache'));
  await app.open(guest);
  await app.navigate('ChildWallet', { memberId: child.id });
  await expect.poll(readStoredQueries).toContain('transactions');
  await page.getByRole('button', { name: 'Back' }).click();

  await parent.api.patch(`/members/${member.id}`, { canViewChildIds: [] });

  await expect.poll(readStoredQueries).not.toContain(child.id);
});

test("the phone drops another member's purchases when a parent becomes an adult", async ({
  page,
  app,
  createAccount,
}) => {
  const [owner, guest] = [await createAccount(), await createAccount()];
  const member = await addAdult(owner, guest, { role: 'owner' });
  const { data: ownerUser } = await owner.api.get('/me');
  const readStoredQueries = () => page.evaluate(() => localStorage.getItem('persist:queryCache'));
  await app.open(guest);
  await app.navigate('MemberPurchases', { memberId: ownerUser.memberId });
  await expect.poll(readStoredQueries).toContain('dailyTotals');
  await page.getByRole('button', { name: 'Back' }).click();

  await owner.api.patch(`/members/${member.id}`, { role: 'adult', spendLimitDaily: 0, canViewChildIds: [] });

  await expect.poll(readStoredQueries).not.toContain('dailyTotals');
});
