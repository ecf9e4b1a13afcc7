import type { Page } from '@playwright/test';
import type { Backend } from '../../dev/backend';
import { expect } from './fixtures';

/** Opens the control page beside the app's `page`. */
export async function openControlPage(page: Page, backend: Backend) {
  const controlPage = await page.context().newPage();
  await controlPage.goto(backend.fakesUrl);

  return {
    page: controlPage,
    /** Gives the QR reader a screenshot of the app. */
    async scanAppScreen() {
      const buffer = await page.screenshot();
      await controlPage.getByLabel('Payment QR payload').clear();
      await controlPage.getByLabel('Image').setInputFiles({ name: 'screen.png', mimeType: 'image/png', buffer });
      await expect(controlPage.getByLabel('Payment QR payload')).not.toHaveValue('');
    },
    /** Fills the form under `heading` by field name, submits it, and returns the HTTP status and the body. */
    async submit(heading: string, fields: Record<string, string> = {}) {
      const form = controlPage.locator('form', { has: controlPage.getByRole('heading', { name: heading }) });
      for (const [name, value] of Object.entries(fields)) await form.locator(`[name="${name}"]`).fill(value);
      const responsePromise = controlPage.waitForResponse((response) => response.request().method() !== 'GET');
      await form.getByRole('button').click();
      const response = await responsePromise;
      return { status: response.status(), body: response.status() === 204 ? null : await response.json() };
    },
  };
}
