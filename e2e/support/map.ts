import type { Locator, Page } from '@playwright/test';

/** Waits for the camera, then holds a QR code in front of it. */
export async function scanQrCode(page: Page, payload: string) {
  await page.waitForFunction(() => window.minikent.services.qrScanner.isScanning());
  await page.evaluate((value) => window.minikent.services.qrScanner.scan(value), payload);
}

export async function getCenter(locator: Locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Returns the ends of the drawn line in floor plan units, measured against the plan's image on the screen. */
export function getRouteEnds(page: Page) {
  return page.getByTestId('route-line').evaluate((path: SVGPathElement) => {
    const plan = path.closest('[data-testid=floor-plan]').querySelector('img').getBoundingClientRect();
    const unitsPerPixel = 1000 / plan.width;
    return [0, path.getTotalLength()].map((length) => {
      const { x, y } = path.getPointAtLength(length).matrixTransform(path.getScreenCTM());
      return { x: Math.round((x - plan.x) * unitsPerPixel), y: Math.round((y - plan.y) * unitsPerPixel) };
    });
  });
}

export async function pickPosition(page: Page, t, name: string) {
  await page.getByRole('button', { name: t('map.position.label') }).click();
  await page.getByRole('dialog').getByRole('searchbox').fill(name);
  await page.getByRole('dialog').getByRole('button', { name }).first().click();
}
