import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, test as baseTest } from './fixtures';

export { expect };

const BLOCKING_IMPACTS = ['serious', 'critical'];
const MAX_FRAME_COUNT = 8;

/** Returns the first screenshot that equals its predecessor, or the last one when a spinner never settles. */
async function takeSettledScreenshot(page: Page, path: string) {
  await page.waitForFunction(() => {
    // A lazy image below the fold would never complete.
    for (const image of document.images) image.loading = 'eager';
    return [...document.images].every((image) => image.complete);
  });
  let previousFrame = Buffer.alloc(0);
  for (let frameIndex = 0; frameIndex < MAX_FRAME_COUNT; frameIndex++) {
    const frame = await page.screenshot({ path, animations: 'disabled' });
    if (frame.equals(previousFrame)) return;
    previousFrame = frame;
  }
}

async function findAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter((violation) => BLOCKING_IMPACTS.includes(violation.impact))
    .flatMap((violation) => violation.nodes.map((node) => `${violation.id}: ${node.failureSummary} ${node.html}`));
}

export const test = baseTest.extend<{ variantName: string; capture: (screen: string, state: string) => Promise<void> }>(
  {
    variantName: ['', { option: true }],

    /** Writes screenshots/<screen>--<state>--<variant>.png and scans the screen for accessibility violations. */
    async capture({ page, variantName }, use) {
      await page.emulateMedia({ reducedMotion: 'reduce' });
      await use(async (screen, state) => {
        await takeSettledScreenshot(page, `screenshots/${screen}--${state}--${variantName}.png`);
        expect.soft(await findAccessibilityViolations(page), `${screen}--${state}`).toEqual([]);
      });
    },
  },
);
