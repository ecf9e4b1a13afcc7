import { expect, test } from '../support/gallery';
import { pickPosition, scanQrCode } from '../support/map';

const STALE_POSITION_AGE_MS = 25 * 60_000;

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

test('map and directions', async ({ page, app, createAccount, capture, t, language }) => {
  await app.open(await createAccount());
  await app.navigate('Map');
  await expect(page.getByTestId('floor-plan')).toBeVisible();
  await capture('map', 'no-position');

  await app.navigate('Directions', { nodeId: 'door-vet-clinic' });
  await expect(page.getByText(t('map.position.question'))).toBeVisible();
  await capture('directions', 'no-position');

  await getButton(page, t('map.position.scanNearest')).click();
  await expect(page.getByText(t('map.scanner.hint'))).toBeVisible();
  await capture('sign-scanner', 'content');
  await scanQrCode(page, 'https://example.com');
  await capture('sign-scanner', 'other-code');
  await scanQrCode(page, 'minikent:sign:1:door-simit-bakery');
  await expect(page.getByTestId('route-line')).toBeAttached();
  await capture('directions', 'content');

  await app.navigate('Directions', { nodeId: 'door-simit-bakery' });
  await capture('directions', 'arrived');
  await app.navigate('Directions', { nodeId: 'door-science-lab' });
  await page.getByRole('switch').click();
  await capture('directions', 'across-floors');
  await page.getByTestId('route-step').last().click();
  await capture('directions', 'step');
  await getButton(page, t('ui.back')).click();

  await page.getByRole('button', { name: t('map.position.label') }).click();
  await capture('map', 'position-sheet');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await pickPosition(page, t, { en: 'Entrance', tr: 'Giriş' }[language]);
  await capture('map', 'content');
  await page.getByRole('tab', { name: t('map.floor', { floor: 2 }) }).click();
  await capture('map', 'floor-2');

  await getButton(page, { en: 'Space Centre', tr: 'Uzay Merkezi' }[language]).click();
  await expect(getButton(page, t('map.directions.title'))).toBeVisible();
  await capture('map', 'station-selected');

  await getButton(page, t('map.search.placeholder')).click();
  await capture('map', 'search');
  await page.getByRole('searchbox').fill('xyz');
  await capture('map', 'search-empty');
  await page.getByRole('searchbox').fill('');
  await page.getByRole('dialog').getByLabel(t('map.amenities.first-aid'), { exact: true }).click();
  await capture('map', 'amenity-selected');

  await getButton(page, t('map.clearSelection')).click();
  await app.goOffline();
  await capture('map', 'offline');

  await page.clock.setSystemTime(Date.now() + STALE_POSITION_AGE_MS);
  await app.navigate('Directions', { nodeId: 'door-hospital' });
  await expect(getButton(page, t('map.position.confirm'))).toBeVisible();
  await capture('directions', 'stale-position-offline');
});

test('map without data or camera', async ({ page, app, backend, createAccount, capture, t }) => {
  const account = await createAccount();
  await app.failRequests('/map');
  await app.open(account, { cameraPermission: 'denied' });
  await app.navigate('Map');
  await expect(getButton(page, t('ui.tryAgain'))).toBeVisible();
  await capture('map', 'error');

  await app.stallRequests('/map');
  await app.restart();
  await app.navigate('Map');
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await capture('map', 'loading');

  const { data: map } = await account.api.get('/map');
  await page.route(`${backend.apiUrl}/map`, (route) => route.fulfill({ json: { ...map, version: map.version + 1 } }));
  await app.restart();
  await app.navigate('Map');
  await expect(page.getByText(t('map.outdated.title'))).toBeVisible();
  await capture('map', 'outdated');

  await app.navigate('SignScanner');
  await expect(page.getByText(t('map.scanner.deniedTitle'))).toBeVisible();
  await capture('sign-scanner', 'permission-denied');
});
