import { expect, test } from '../support/fixtures';
import { publishEvent, waitUntilBroadcastsSent } from '../support/inbox';

test.beforeEach(waitUntilBroadcastsSent);

test('with notifications denied, the inbox shows a new event under a banner', async ({
  page,
  app,
  backend,
  createAccount,
}) => {
  const account = await createAccount();
  await publishEvent(backend, { tr: 'Baloncuk Gösterisi', en: 'Bubble Show' });

  await app.open(account, { notificationPermission: 'denied' });
  await page.getByRole('button', { name: 'Inbox, 1 unread' }).click();

  await expect(page.getByRole('button', { name: /^Unread, .*Bubble Show/ })).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Notifications are off');
  await page.getByRole('button', { name: 'Open settings' }).click();
  expect(await page.evaluate(() => window.minikent.services.notificationPermission.settingsOpenCount)).toBe(1);
});
