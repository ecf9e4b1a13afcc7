import { saveCard } from '../../dev/accounts';
import { runSql } from '../../dev/databases';
import { buyTickets, getBirthDate } from '../../dev/orders';
import { toTypedDate } from '../../helpers/dates/typedDate';
import { createEmailAddress, enterEmailedCode, fillSignUpSteps, getButton, getField } from '../support/account';
import { openControlPage } from '../support/controlPage';
import { addChild, createWristbandCode, inviteAdult } from '../support/family';
import { expect, test } from '../support/fixtures';
import { openCardForm, selectSession } from '../support/shop';

test.use({ language: 'tr', locale: 'tr-TR' });

function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true }).first();
}

test('a new parent goes through a whole visit in Turkish', async ({ page, app, backend, t }) => {
  const wristbandCode = createWristbandCode();
  const controlPage = await openControlPage(page, backend);

  await test.step('signs up', async () => {
    const email = createEmailAddress();
    await app.open();
    await getButton(page, 'Hesap oluştur').click();
    await fillSignUpSteps(page, t, email);
    await enterEmailedCode(page, t, backend, email);
  });

  await test.step('adds a child in the shop, pays and saves the card', async () => {
    const [session] = await runSql(backend.databaseUrl, 'SELECT id, date::text FROM sessions WHERE id = $1', [
      backend.openSessionId,
    ]);
    await getButton(page, 'Bilet al').click();
    await selectSession(page, t, session);
    await getButton(page, t('shop.toCheckout')).click();
    await page.getByRole('button', { name: 'Çocuğumu ekle' }).click();
    await getField(page, 'Adı').fill('Defne');
    await getField(page, 'Doğum tarihi').fill(toTypedDate(getBirthDate(8)));
    await getButton(page, 'Aileye ekle').click();
    await expect(page.getByRole('button', { name: /Defne.*Çocuk bileti/ })).toBeVisible();
    await getButton(page, t('shop.toCheckout')).click();
    const cardForm = await openCardForm(page, /^₺.* öde$/);
    await cardForm.getByRole('checkbox').check();
    await cardForm.getByRole('button').click();
    await expect(page.getByRole('dialog', { name: 'Biletleriniz hazır!' })).toBeVisible();
    await expect.poll(() => page.evaluate(() => localStorage.getItem('persist:ticketCache'))).toContain('Defne');
  });

  await test.step('shows the ticket offline, and the gate admits it', async () => {
    await app.goOffline();
    await app.restart();
    await getButton(page, 'Biletleri göster').click();
    await expect(page.getByText('Çevrimdışı · Biletiniz geçerli')).toBeVisible();
    await expect(page.getByRole('img', { name: t('tickets.pager.qrCode', { holder: 'Defne' }) })).toBeInViewport({
      ratio: 1,
    });
    await controlPage.scanAppScreen();
    expect((await controlPage.submit('Gate', { wristbandCode })).status).toBe(201);
    await app.goOnline();
    await expect(getVisibleText(page, 'Kapıda okutulduğu saat')).toBeVisible();
    await getButton(page, 'Kapat').click();
  });

  await test.step('sees the entry grant and an earning arrive', async () => {
    await controlPage.submit('Station', { wristbandCode, amount: '12' });
    await expect(page.getByRole('button', { name: /Defne.*62 Mino/ })).toBeVisible();
  });

  await test.step('gets directions', async () => {
    await page.getByRole('tab', { name: 'Harita' }).click();
    await getButton(page, 'İtfaiye').click();
    await getButton(page, 'Yol tarifi').click();
    await getButton(page, 'Listeden seç').click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /^Hastane/ })
      .click();
    await expect(page.getByText(/Hastane konumundan yaklaşık\s\d\sdk/)).toBeVisible();
    await getButton(page, 'Bitir').click();
  });

  await test.step('pays at the café', async () => {
    await page.getByRole('tab', { name: 'Ana Sayfa' }).click();
    await getButton(page, 'Öde').click();
    await expect(page.getByRole('img', { name: 'Ödeme QR kodu' })).toBeVisible();
    await controlPage.scanAppScreen();
    await controlPage.submit('Till', { amountTRY: '120.5' });
    await expect(getVisibleText(page, '₺120,50 ödendi')).toBeVisible();
  });
});

test('an invited adult goes through a whole visit in Turkish', async ({ page, app, backend, createAccount }) => {
  const parent = await createAccount();
  const [defne, kerem] = [
    await addChild(backend, parent, { name: 'Defne' }),
    await addChild(backend, parent, { name: 'Kerem' }),
  ];
  await saveCard(parent);
  await buyTickets(parent, {
    sessionId: backend.openSessionId,
    holders: [{ memberId: defne.id }, { memberId: kerem.id }],
  });
  const { code } = await inviteAdult(parent, { canViewChildIds: [defne.id] });
  const controlPage = await openControlPage(page, backend);

  await test.step('joins the family', async () => {
    await app.open(await createAccount({ displayName: 'Ayşe' }));
    await page.getByRole('tab', { name: 'Aile' }).click();
    await getButton(page, 'Davet kodum var').click();
    await page.getByRole('textbox', { name: 'Davet kodu' }).fill(code);
    await getButton(page, 'Aileye katıl').click();
    await expect(getVisibleText(page, 'Ayşe (siz)')).toBeVisible();
  });

  await test.step("shows the family's tickets without the hidden child's name", async () => {
    await page.getByRole('tab', { name: 'Ana Sayfa' }).click();
    await getButton(page, 'Biletleri göster').click();
    await expect(page.getByText('Bilet 1 / 2')).toBeVisible();
    await expect(page.getByText('Kerem')).toHaveCount(0);
    await getButton(page, 'Kapat').click();
  });

  await test.step('pays within the daily limit', async () => {
    await getButton(page, 'Öde').click();
    await expect(page.getByRole('img', { name: 'Ödeme QR kodu' })).toBeVisible();
    await controlPage.scanAppScreen();
    await controlPage.submit('Till', { amountTRY: '180' });
    await expect(page.getByText('Harcanan ₺180,00 · Limit ₺200,00')).toBeVisible();
  });
});
