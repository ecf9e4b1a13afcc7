import { expect, test } from '../support/fixtures';
import { getRouteEnds, scanQrCode } from '../support/map';
import { decodeQrCode } from '../support/qrCode';

const SIMIT_BAKERY_DOOR = { x: 366, y: 1134 };
const VET_CLINIC_DOOR = { x: 634, y: 534 };

test('scanning a station sign and asking for directions draws a route between the two stations', async ({
  page,
  context,
  app,
  backend,
  createAccount,
}) => {
  const signsPage = await context.newPage();
  await signsPage.setContent((await backend.venue.get('/venue/signs')).data);
  const payload = await decodeQrCode(signsPage.locator('section', { hasText: 'Simit Bakery' }).locator('svg'));
  await signsPage.close();
  await app.open(await createAccount());

  await page.getByRole('tab', { name: 'Map' }).click();
  await page.getByRole('button', { name: 'Scan a sign' }).click();
  await scanQrCode(page, payload);
  await page.getByRole('button', { name: 'Vet Clinic' }).click();
  await page.getByRole('button', { name: 'Directions' }).click();

  await expect(page.getByText('From Simit Bakery · about 2 min')).toBeVisible();
  await expect.poll(() => getRouteEnds(page)).toEqual([SIMIT_BAKERY_DOOR, VET_CLINIC_DOOR]);
  await expect(page.getByRole('img', { name: 'Simit Bakery' })).toBeInViewport();
  await expect(page.getByRole('img', { name: 'Vet Clinic' })).toBeInViewport();
});
