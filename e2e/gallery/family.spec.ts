import { saveCard } from '../../dev/accounts';
import { buyTickets } from '../../dev/orders';
import { addAdult, addChild, inviteAdult } from '../support/family';
import { expect, test } from '../support/gallery';
import { chargeAccount } from '../support/purchases';

async function createSampleFamily(backend, createAccount) {
  const parent = await createAccount({ displayName: 'Elif' });
  const defne = await addChild(backend, parent, { name: 'Defne', age: 8, balance: 122 });
  const kerem = await addChild(backend, parent, { name: 'Kerem', age: 5, balance: 97 });
  const uncle = await createAccount({ displayName: 'Mert' });
  const grandmother = await createAccount({ displayName: 'Ayşe' });
  await uncle.api.patch('/me', { avatarId: 'adult-2' });
  await grandmother.api.patch('/me', { avatarId: 'adult-3' });
  await addAdult(parent, uncle, { spendLimitDaily: 750, canViewChildIds: [defne.id, kerem.id] });
  const grandmotherMember = await addAdult(parent, grandmother, { canViewChildIds: [kerem.id] });
  await saveCard(parent);
  await chargeAccount(backend, parent, 320);
  await chargeAccount(backend, uncle, 285);
  await chargeAccount(backend, grandmother, 180);
  return { parent, defne, grandmother, grandmotherMember };
}

test('a new family', async ({ page, app, backend, createAccount, capture, language, t }) => {
  const getButton = (key: string) => page.getByRole('button', { name: t(key), exact: true });
  const getField = (key: string) => page.getByRole('textbox', { name: t(key), exact: true });
  const otherChild = await addChild(backend, await createAccount());
  const parent = await createAccount();
  await app.open(parent);

  await app.navigate('Family');
  await expect(page.getByText(t('family.empty.title'))).toBeVisible();
  await capture('family', 'empty');

  await getButton('family.haveInviteCode').click();
  await getField('family.invite.title').waitFor();
  await capture('join-family', 'empty');
  await getField('family.invite.title').fill('K7M4 9QX2');
  await getButton('family.join.action').click();
  await expect(page.getByText(t('errors.invite_not_found'))).toBeVisible();
  await capture('join-family', 'error');
  await getButton('ui.close').click();

  await getButton('family.addChild').click();
  await getField('family.name').waitFor();
  await capture('child-form', 'empty');
  await getField('family.name').fill('Defne');
  await getField('family.childForm.birthDate').fill(`14.05.${new Date().getFullYear() - 8}`);
  await getField('family.childForm.wristbandCode').fill(otherChild.wristbandCode);
  await getButton('family.childForm.add').click();
  await expect(page.getByText(t('errors.wristband_in_use'))).toBeVisible();
  await capture('child-form', 'error');
  await getField('family.childForm.wristbandCode').fill('');
  await getButton('family.childForm.add').click();
  await expect(page.getByText(t('family.noWristband'))).toBeVisible();
  await capture('family', 'one-child');
  await expect(page.getByText(t('family.childForm.added', { name: 'Defne' }))).toBeHidden();

  await getButton('family.inviteAdult').click();
  await getField('family.invite.name').waitFor();
  await capture('invite-form', 'empty');
  await getField('family.invite.name').fill('Ayşe');
  await getField('family.permissions.spendLimit').fill('200');
  await page.getByRole('switch', { name: 'Defne' }).click();
  await capture('invite-form', 'content');
  await getField('family.permissions.spendLimit').fill(language === 'tr' ? '1,250' : '1.250');
  await getButton('family.invite.create').click();
  await page.getByText(t('family.validation.spendLimit.ambiguous')).scrollIntoViewIfNeeded();
  await capture('invite-form', 'ambiguous-amount');
  await getField('family.permissions.spendLimit').fill('200');
  await getButton('family.invite.create').click();
  await getButton('family.invite.share').waitFor();
  await capture('invite', 'content');
  await getButton('family.revoke.action').click();
  await capture('invite', 'revoke');
  await getButton('ui.cancel').click();

  const { data: invites } = await parent.api.get('/invites');
  await parent.api.delete(`/invites/${invites.items[0].id}`);
  await expect(page.getByText(t('family.invite.closedTitle'))).toBeVisible();
  await capture('invite', 'closed');
});

test("a parent's view", async ({ page, app, backend, createAccount, capture, t }) => {
  const getButton = (key: string) => page.getByRole('button', { name: t(key), exact: true });
  const { parent, defne, grandmotherMember } = await createSampleFamily(backend, createAccount);
  await app.open(parent);

  await app.navigate('Family');
  await expect(page.getByText('Mert')).toBeVisible();
  await capture('family', 'content');

  await app.navigate('ChildForm', { memberId: defne.id });
  await getButton('family.save').waitFor();
  await capture('child-form', 'edit');
  await getButton('family.removeChild.action').click();
  await capture('child-form', 'remove');
  await getButton('ui.cancel').click();
  await getButton('ui.close').click();

  await app.navigate('MemberForm', { memberId: grandmotherMember.id });
  await getButton('family.save').waitFor();
  await capture('member-form', 'content');
  await getButton('family.removeAdult.action').click();
  await capture('member-form', 'remove');
  await getButton('ui.cancel').click();
  await getButton('ui.close').click();

  await app.goOffline();
  await capture('family', 'offline');
});

test("an adult's view", async ({ page, app, backend, createAccount, capture, t }) => {
  const { parent, grandmother, grandmotherMember } = await createSampleFamily(backend, createAccount);
  await app.open(grandmother);

  await app.navigate('Family');
  await expect(page.getByText('Mert')).toBeVisible();
  await capture('family', 'adult');

  await parent.api.patch(`/members/${grandmotherMember.id}`, { canViewChildIds: [], spendLimitDaily: 0 });
  await expect(page.getByText(t('family.noSharedChildren'))).toBeVisible();
  await capture('family', 'adult-without-children');

  await page.getByRole('button', { name: t('family.leave.action') }).click();
  await capture('family', 'leave');
});

test('a large family', async ({ page, app, backend, createAccount, capture, t }) => {
  const parent = await createAccount({ displayName: 'Elif Nur Karaosmanoğlu Yıldırımtürk' });
  const children = [await addChild(backend, parent, { name: 'Zeynep Şevval Gülbahar', age: 11, balance: 98_765 })];
  for (const [index, name] of ['Abdurrahman Göktuğ', 'Ece', 'Can', 'Umut', 'Ada'].entries()) {
    children.push(await addChild(backend, parent, { name, age: 9 - index, wristbandCode: null }));
  }
  const canViewChildIds = children.map(({ id }) => id);
  const guest = await createAccount({ displayName: 'Muhammed Mustafa Küçükkaragöz' });
  await addAdult(parent, guest, { spendLimitDaily: 125_000.5, canViewChildIds });
  await addAdult(parent, await createAccount({ displayName: 'Deniz' }), { role: 'owner' });
  await inviteAdult(parent, { name: 'Ayşe' });
  await buyTickets(parent, { sessionId: backend.openSessionId, holders: [{ memberId: children[2].id }] });
  const { data: tickets } = await parent.api.get('/tickets');
  await backend.venue.post('/venue/check-ins', { qrPayload: tickets.items[0].qrPayload });
  await app.open(parent);

  await page.getByRole('button', { name: t('family.linkWristband.action') }).scrollIntoViewIfNeeded();
  await capture('home', 'link-wristband');

  await app.navigate('Family');
  await expect(page.getByText(t('family.openInvites'))).toBeVisible();
  await capture('family', 'six-children');
  await page.getByRole('button', { name: t('family.haveInviteCode') }).scrollIntoViewIfNeeded();
  await capture('family', 'open-invite');
});

test('loading', async ({ page, app, createAccount, capture, t }) => {
  await app.stallRequests('/members');
  await app.open(await createAccount());
  await app.navigate('Family');
  await page.getByRole('progressbar').first().waitFor();
  await capture('family', 'loading');
});

test('a failed load', async ({ page, app, createAccount, capture, t }) => {
  await app.failRequests('/members');
  await app.open(await createAccount());
  await app.navigate('Family');
  await page.getByRole('button', { name: t('ui.tryAgain') }).waitFor();
  await capture('family', 'error');
});
