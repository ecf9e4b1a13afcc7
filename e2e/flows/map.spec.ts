import { expect, test } from '../support/fixtures';
import { getCenter, getRouteEnds, pickPosition } from '../support/map';

const FERRY_PIER_DOOR = { x: 804, y: 1134 };
const LIFT_DOOR = { x: 720, y: 844 };
const CAFE_DOOR = { x: 190, y: 844 };

test.beforeEach(async ({ page, app, createAccount }) => {
  await app.open(await createAccount());
  await page.getByRole('tab', { name: 'Map' }).click();
});

async function getPlanWidth(page) {
  return Math.round((await page.getByTestId('floor-plan').locator('img').boundingBox()).width);
}

test('a step-free route from floor 2 to the café takes the lift', async ({ page, t }) => {
  await pickPosition(page, t, 'Ferry Pier');
  await page.getByRole('button', { name: 'Search places' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Café', exact: true }).click();
  await page.getByRole('button', { name: 'Directions' }).click();
  await expect(page.getByText('Take the stairs to floor 1')).toBeAttached();

  await page.getByRole('switch', { name: 'Step-free route' }).click();

  await expect(page.getByText('Take the lift to floor 1')).toBeAttached();
  await expect.poll(() => getRouteEnds(page)).toEqual([FERRY_PIER_DOOR, LIFT_DOOR]);
  await page.getByRole('tab', { name: 'Floor 1' }).click();
  await expect.poll(() => getRouteEnds(page)).toEqual([LIFT_DOOR, CAFE_DOOR]);
});

test('the map and directions open after a cold start offline', async ({ page, app, t }) => {
  await page.waitForFunction(() =>
    ['metersPerUnit', 'jobTitle'].every((key) => localStorage['persist:queryCache']?.includes(key)),
  );
  await app.goOffline();
  await app.restart();

  await page.getByRole('tab', { name: 'Map' }).click();
  await pickPosition(page, t, 'Entrance');
  await page.getByRole('button', { name: 'Hospital' }).click();
  await page.getByRole('button', { name: 'Directions' }).click();

  await expect(page.getByText('From Entrance · about 3 min')).toBeVisible();
  await expect(page.getByRole('alert').filter({ hasText: 'Offline' })).toBeVisible();
});

test('confirming the arrival makes the destination the position', async ({ page, t }) => {
  await pickPosition(page, t, 'Entrance');
  await page.getByRole('button', { name: 'Pizzeria' }).click();
  await page.getByRole('button', { name: 'Directions' }).click();

  await page.getByRole('button', { name: 'We have arrived' }).click();
  await page.getByRole('button', { name: 'Show the whole floor' }).click();

  await expect(page.getByRole('button', { name: 'I am at Pizzeria' })).toBeVisible();
});

test('a double tap zooms in', async ({ page }) => {
  const { x, y } = await getCenter(page.getByTestId('floor-plan'));

  await page.mouse.dblclick(x, y - 70);

  await expect.poll(() => getPlanWidth(page)).toBe(800);
});

test('dragging pans the zoomed map', async ({ page }) => {
  await page.getByRole('button', { name: 'Fountain Square' }).click();
  await expect.poll(() => getPlanWidth(page)).toBe(800);
  const pin = page.getByTestId('floor-plan').getByRole('button', { name: 'Fountain Square' });
  const { x, y } = await getCenter(pin);

  await page.mouse.move(x, y - 120);
  await page.mouse.down();
  await page.mouse.move(x + 120, y - 120, { steps: 12 });
  await page.mouse.up();

  await expect.poll(async () => (await getCenter(pin)).x).toBeGreaterThan(x + 80);
});

test('spreading two fingers zooms in', async ({ page, context }) => {
  const { x, y } = await getCenter(page.getByTestId('floor-plan'));
  const session = await context.newCDPSession(page);

  for (let spread = 40; spread <= 140; spread += 10) {
    const touchPoints = [
      { x: x - spread, y: y - 70, id: 0 },
      { x: x + spread, y: y - 70, id: 1 },
    ];
    await session.send('Input.dispatchTouchEvent', { type: spread === 40 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect.poll(() => getPlanWidth(page)).toBeGreaterThan(600);
});
