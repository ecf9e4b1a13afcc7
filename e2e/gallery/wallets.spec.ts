import { runSql } from '../../dev/databases';
import { addAdult, addChild } from '../support/family';
import { expect, test } from '../support/gallery';
import { postToWristband } from '../support/wallets';

/** The venue API posts at the current time only. */
async function addEarlierVisit(backend, child, { dayCount, earned, spent }) {
  for (const [type, amount] of [
    ['earn', earned],
    ['spend', -spent],
  ]) {
    await runSql(
      backend.databaseUrl,
      `INSERT INTO currency_transactions (member_id, posting_id, type, amount, at)
       VALUES ($1, gen_random_uuid(), $2, $3, now() - make_interval(days => $4))`,
      [child.id, type, amount, dayCount],
    );
  }
}

test('wallet and transfer', async ({ page, app, backend, createAccount, capture, t }) => {
  const account = await createAccount();
  const defne = await addChild(backend, account, { name: 'Defne' });
  const kerem = await addChild(backend, account, { name: 'Kerem', avatarId: 'child-2', balance: 77 });
  const ada = await addChild(backend, account, { name: 'Zeynep Ada Karaosmanoğlu', avatarId: 'child-3' });
  await addEarlierVisit(backend, defne, { dayCount: 105, earned: 62, spent: 40 });
  await addEarlierVisit(backend, defne, { dayCount: 56, earned: 80, spent: 55 });
  await addEarlierVisit(backend, defne, { dayCount: 28, earned: 144, spent: 56 });
  await postToWristband(backend, defne, 12, 'fire-station');
  await postToWristband(backend, defne, -15, 'pizzeria');
  await account.api.post('/transfers', { sourceMemberId: defne.id, targetMemberId: kerem.id, amount: 20 });
  await postToWristband(backend, defne, 10, 'vet-clinic');
  const transferRow = page.getByText(t('wallets.history.to', { name: 'Kerem' }));
  const amountField = page.getByRole('textbox', { name: t('wallets.transfer.amount') });

  await app.open(account);
  await app.navigate('ChildWallet', { memberId: defne.id });
  await expect(transferRow).toBeVisible();
  await capture('child-wallet', 'content');
  await page.getByRole('radio', { name: t('wallets.history.filters.spend') }).click();
  await page.getByText('−15').scrollIntoViewIfNeeded();
  await capture('child-wallet', 'filtered');

  await app.navigate('Transfer', { sourceMemberId: defne.id });
  await expect(amountField).toBeVisible();
  await capture('transfer', 'initial');
  await amountField.fill('150');
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await capture('transfer', 'above-balance');
  await amountField.fill('20');
  await page.getByRole('button', { name: `${t('wallets.transfer.target.label')}:` }).click();
  await capture('transfer', 'choose-child');
  await page.getByRole('radio', { name: 'Kerem' }).click();
  await page.getByRole('button', { name: t('wallets.transfer.review') }).click();
  await capture('transfer', 'confirmation');
  await app.failRequests('/transfers');
  await page.getByRole('button', { name: t('wallets.transfer.send', { amount: 20 }) }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('transfer', 'failed');
  await app.restoreRequests();
  await page.getByRole('button', { name: t('wallets.transfer.send', { amount: 20 }) }).click();
  await expect(page.getByRole('status')).toBeVisible();
  await capture('child-wallet', 'transfer-sent');

  await app.restart();
  await app.navigate('ChildWallet', { memberId: ada.id });
  await expect(page.getByText(t('wallets.history.emptyTitle'))).toBeVisible();
  await capture('child-wallet', 'empty');
  await app.goOffline();
  await app.navigate('ChildWallet', { memberId: defne.id });
  await capture('child-wallet', 'offline');
  await app.navigate('Transfer', { sourceMemberId: ada.id });
  await capture('transfer', 'offline');
});

test("an adult's view, and a wallet that does not load", async ({ page, app, backend, createAccount, capture, t }) => {
  const [owner, adult] = [await createAccount(), await createAccount({ displayName: 'Ayşe Yılmaz' })];
  const child = await addChild(backend, owner, { name: 'Kerem', avatarId: 'child-2', balance: 99_250 });
  await addAdult(owner, adult, { canViewChildIds: [child.id] });

  await app.stallRequests('/wallets');
  await app.open(adult);
  await app.navigate('ChildWallet', { memberId: child.id });
  await expect(page.getByRole('progressbar', { name: t('ui.loading') })).toBeVisible();
  await capture('child-wallet', 'loading');

  await app.failRequests('/wallets');
  await app.restart();
  await app.navigate('ChildWallet', { memberId: child.id });
  await expect(page.getByRole('button', { name: t('ui.tryAgain') })).toBeVisible();
  await capture('child-wallet', 'error');

  await app.restoreRequests();
  await app.restart();
  await app.navigate('ChildWallet', { memberId: child.id });
  await expect(page.getByText(t('wallets.history.types.earn'))).toBeVisible();
  await capture('child-wallet', 'adult');
  await app.navigate('Transfer');
  await capture('transfer', 'one-child');
});
