import { randomUUID } from 'node:crypto';
import { expect, test as baseTest } from '@playwright/test';
import { createInstance } from 'i18next';
import { signUp, type Account, type AccountDetails } from '../../dev/accounts';
import { startTemporaryBackend, type Backend } from '../../dev/backend';
import { startPreviewServer } from '../../dev/preview';
import { toVenueDate } from '../../helpers/dates/venueTime';
import { translations } from '../../locales';
import { createPreviewApp } from './previewApp';

export { expect };

const MAX_TEST_DURATION_MS = 180_000;

interface TestFixtures {
  singleVenueDay: void;
  language: 'tr' | 'en';
  fontScale: number;
  safeAreaInsets: { top: number; bottom: number };
  /** The app's own text in the variant's language. */
  t: (key: string, values?: object) => string;
  /** Signs up a new user, who starts empty. */
  createAccount: (details?: Partial<AccountDetails>) => Promise<Account>;
  app: ReturnType<typeof createPreviewApp>;
}

export const test = baseTest.extend<TestFixtures, { previewUrl: string; backend: Backend }>({
  language: ['en', { option: true }],
  fontScale: [1, { option: true }],
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],

  /** Daily limits and today's lists reset at the venue's midnight, so no test starts shortly before it. */
  singleVenueDay: [
    async ({ backend: _startedBackend }, use) => {
      const isClearOfMidnight = () => toVenueDate(Date.now()) === toVenueDate(Date.now() + MAX_TEST_DURATION_MS);
      await expect.poll(isClearOfMidnight, { timeout: 2 * MAX_TEST_DURATION_MS }).toBe(true);
      await use();
    },
    { auto: true, timeout: 0 },
  ],

  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here.
    async ({}, use) => {
      const previewServer = await startPreviewServer();
      await use(`http://127.0.0.1:${previewServer.port}`);
      await previewServer.stop();
    },
    { scope: 'worker' },
  ],

  backend: [
    async ({ previewUrl }, use) => {
      const backend = await startTemporaryBackend({ environment: { CORS_ORIGINS: previewUrl } });
      await use(backend);
      await backend.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  async t({ language }, use) {
    const resources = { [language]: { translation: translations[language] } };
    await use(await createInstance().init({ lng: language, resources, interpolation: { escapeValue: false } }));
  },

  async createAccount({ backend, language }, use) {
    await use((details) =>
      signUp(backend, {
        email: `elif.${randomUUID().slice(0, 8)}@example.com`,
        password: 'tram-to-the-bakery',
        displayName: 'Elif Yılmaz',
        language,
        ...details,
      }),
    );
  },

  /** Fails the test on an uncaught error, and on a request to any host but the preview, the server and the fakes. */
  async app({ page, backend, previewUrl, fontScale, safeAreaInsets }, use) {
    const allowedOrigins = [previewUrl, backend.apiUrl, backend.fakesUrl];
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.stack}`));
    page.on('request', (request) => {
      const url = new URL(request.url());
      if (url.protocol.startsWith('http') && !allowedOrigins.includes(url.origin)) problems.push(`Request to ${url}`);
    });

    await use(createPreviewApp(page, previewUrl, { apiUrl: backend.apiUrl, fontScale, safeAreaInsets }));

    expect(problems).toEqual([]);
  },
});
