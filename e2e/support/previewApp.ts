import type { Page } from '@playwright/test';
import type { PreviewOptions } from '../../dev/app/browser/previewWindow';

const TAB_NAMES = ['Home', 'Tickets', 'Activities', 'Map', 'Family', 'Profile'];

/**
 * A phone fixes a tap's target when the finger lands. A browser drops the click if a toast slides over the control
 * between press and release, so here only a toast's button takes pointer events.
 */
const TOAST_STYLE = `
  [role=status] { pointer-events: none !important }
  [role=status] [role=button] { pointer-events: auto }`;

/** Drives the preview as a phone. `defaultOptions` apply to every start. */
export function createPreviewApp(page: Page, previewUrl: string, defaultOptions: PreviewOptions) {
  const apiPattern = `${defaultOptions.apiUrl}/**`;
  let options = defaultOptions;

  async function start(path = '/', changedOptions: PreviewOptions = {}) {
    options = { ...options, ...changedOptions };
    const script = await page.addInitScript((value) => (window.minikentPreview = value), options);
    await page.goto(previewUrl + path);
    await page.waitForFunction(() => window.minikent?.isNavigationReady());
    await page.addStyleTag({ content: TOAST_STYLE });
    await script.dispose();
  }

  async function setIsOnline(isOnline: boolean) {
    options = { ...options, isOnline };
    await page.evaluate((value) => window.minikent.services.networkMonitor.setIsOnline(value), isOnline);
  }

  return {
    page,
    /** Starts the app, signed in as `account` if one is given. `path` is a deep link. */
    open: (account?: { token: string }, { path, ...changedOptions }: PreviewOptions & { path?: string } = {}) =>
      start(path, { token: account?.token, ...changedOptions }),
    /** A cold start that keeps the phone's storage. */
    restart: (changedOptions?: PreviewOptions) => start('/', changedOptions),
    /** Opens a stack route or a tab directly. */
    navigate: (routeName: string, params?: object) =>
      page.evaluate(
        ([name, value]) => window.minikent.navigate(name, value),
        TAB_NAMES.includes(routeName) ? ['Tabs', { screen: routeName, params }] : [routeName, params],
      ),
    setIsActive: (isActive: boolean) => page.evaluate((value) => window.minikent.setIsAppActive(value), isActive),
    /** Airplane mode. The preview's own files still load, as the installed app's do. */
    async goOffline() {
      await page.route(apiPattern, (route) => route.abort('internetdisconnected'));
      await setIsOnline(false);
    },
    async goOnline() {
      await page.unroute(apiPattern);
      await setIsOnline(true);
    },
    /** Requests whose path starts with `path` never get a response. */
    stallRequests: (path: string) => page.route(`${defaultOptions.apiUrl}${path}**`, () => undefined),
    /** Requests whose path starts with `path` get a 500. */
    failRequests: (path: string) =>
      page.route(`${defaultOptions.apiUrl}${path}**`, (route) =>
        route.fulfill({ status: 500, json: { code: 'internal_error', message: 'Internal server error' } }),
      ),
    restoreRequests: () => page.unrouteAll({ behavior: 'ignoreErrors' }),
  };
}
