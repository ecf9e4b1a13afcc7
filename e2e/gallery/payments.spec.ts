import { saveCard } from '../../dev/accounts';
import { runSql } from '../../dev/databases';
import { addAdult } from '../support/family';
import { expect, test } from '../support/gallery';
import { chargeAccount } from '../support/purchases';

const ITEMS = [
  { name: 'Simit', qty: 2, unitPriceTRY: 25 },
  { name: 'Taze portakal suyu', qty: 1, unitPriceTRY: 70 },
];

test('a parent pays', async ({ page, app, backend, createAccount, capture, t }) => {
  const account = await createAccount();
  const qrCode = page.getByRole('img', { name: t('payments.code.label') });

  await app.open(account, { path: '/pay' });
  await expect(page.getByText(t('payments.noCard.parentTitle'))).toBeVisible();
  await capture('pay-in-venue', 'no-card');
  await app.navigate('SavedCards');
  await expect(page.getByText(t('payments.cards.emptyTitle'))).toBeVisible();
  await capture('saved-cards', 'empty');

  await saveCard(account);
  await runSql(
    backend.databaseUrl,
    `INSERT INTO payment_methods (user_id, token, brand, last4, created_at) VALUES ($1, 'unused', 'Mastercard', '5100', now())`,
    [account.id],
  );
  await app.restart();
  await app.navigate('SavedCards');
  await expect(page.getByRole('radio')).toHaveCount(2);
  await capture('saved-cards', 'content');
  await page.getByRole('button', { name: 'Mastercard' }).click();
  await capture('saved-cards', 'remove');
  await page.getByRole('button', { name: t('ui.cancel') }).click();

  await app.navigate('PayInVenue');
  await expect(qrCode).toBeVisible();
  await capture('pay-in-venue', 'content');
  const purchase = await chargeAccount(backend, account, 120, { items: ITEMS });
  await expect(page.getByText(t('payments.receipt.title'), { exact: true })).toBeVisible();
  await expect(qrCode).toBeVisible();
  await capture('pay-in-venue', 'paid');

  await app.navigate('PurchaseReceipt', { purchaseId: purchase.id });
  await expect(page.getByText(purchase.receiptNumber)).toBeVisible();
  await capture('purchase-receipt', 'paid');
  await backend.venue.post(`/venue/purchases/${purchase.id}/refund`);
  await expect(page.getByText(t('payments.receipt.refundNote'))).toBeVisible();
  await capture('purchase-receipt', 'refunded');
  await page.getByRole('button', { name: t('ui.back') }).click();
  await app.goOffline();
  await capture('pay-in-venue', 'offline');
  await app.restart();
  await app.navigate('PayInVenue');
  await capture('pay-in-venue', 'offline-start');
});

test('an adult pays within a limit', async ({ page, app, backend, createAccount, capture, t }) => {
  const [owner, adult] = [await createAccount(), await createAccount({ displayName: 'Ayşe Karaosmanoğlu' })];
  const member = await addAdult(owner, adult, { spendLimitDaily: 200 });

  await app.open(adult, { path: '/pay' });
  await expect(page.getByText(t('payments.noCard.ownerNotified'))).toBeVisible();
  await capture('pay-in-venue', 'adult-no-card');
  await saveCard(owner);
  await chargeAccount(backend, adult, 180, { merchantPoint: 'Minikent Mağaza' });
  const refusal = await chargeAccount(backend, adult, 30);
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(page.getByRole('img', { name: t('payments.code.label') })).toBeVisible();
  await capture('pay-in-venue', 'limit-reached');
  await page.getByRole('button', { name: 'Minikent Mağaza' }).scrollIntoViewIfNeeded();
  await capture('pay-in-venue', 'purchases');
  await app.navigate('PurchaseReceipt', { purchaseId: refusal.details.purchaseId });
  await expect(page.getByText(t('payments.receipt.number'))).toBeVisible();
  await capture('purchase-receipt', 'declined');

  await owner.api.patch(`/members/${member.id}`, { spendLimitDaily: 0 });
  await app.restart();
  await app.navigate('PayInVenue');
  await expect(page.getByText(t('payments.spending.blocked'))).toBeVisible();
  await capture('pay-in-venue', 'blocked');
});

test("a parent reads an adult's purchases", async ({ page, app, backend, createAccount, capture, t }) => {
  const [owner, adult] = [await createAccount(), await createAccount({ displayName: 'Mert' })];
  await saveCard(owner);
  const member = await addAdult(owner, adult, { spendLimitDaily: 15_000 });

  await app.stallRequests('/me/payer-status');
  await app.open(owner, { path: '/pay' });
  await expect(page.getByRole('progressbar', { name: t('ui.loading') })).toBeVisible();
  await capture('pay-in-venue', 'loading');
  await app.navigate('MemberPurchases', { memberId: member.id });
  await expect(page.getByText(t('payments.history.empty'))).toBeVisible();
  await capture('member-purchases', 'empty');

  await chargeAccount(backend, adult, 12_450.5, { merchantPoint: 'Doğum Günü Partileri ve Organizasyon Masası' });
  await backend.venue.post(`/venue/purchases/${(await chargeAccount(backend, adult, 70)).id}/refund`);
  await runSql(
    backend.databaseUrl,
    `UPDATE purchases SET venue_date = venue_date - 7, created_at = created_at - interval '7 days' WHERE member_id = $1`,
    [member.id],
  );
  await chargeAccount(backend, adult, 95, { merchantPoint: 'Minikent Mağaza' });
  await chargeAccount(backend, adult, 120);
  await chargeAccount(backend, adult, 20_000);
  await expect(page.getByText(t('payments.statuses.declined'))).toBeVisible();
  await capture('member-purchases', 'content');
  await app.goOffline();
  await capture('member-purchases', 'offline');
  await app.goOnline();

  await app.restoreRequests();
  await app.failRequests('/payment-codes');
  await app.restart();
  await app.navigate('PayInVenue');
  await expect(page.getByRole('button', { name: t('ui.tryAgain') })).toBeVisible();
  await capture('pay-in-venue', 'code-error');
});
