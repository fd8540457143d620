import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { buildLocalStorage, type SignedInUser } from '../support/browser-storage';
import { phoneViewport } from '../support/chromium';
import { takeErrorLogs } from '../support/error-logs';
import { TEST_START_TIME, type TestServer } from '../support/test-server';
import { startWebServer, type WebServer } from '../support/web-server';
import { recordToasts } from './toasts';

export { expect };

/** Chromium's own console lines for a refused or failed request. */
const NETWORK_ERROR_LINE = /^(Failed to load resource|WebSocket connection to .* failed)/;
/** Its line for a socket that a navigation interrupts. */
const INTERRUPTED_SOCKET_LINE = /WebSocket is closed before the connection is established/;
const UNAUTHORIZED_LINE = /^Failed to load resource.* status of 401/;

interface OpenAppOptions extends BrowserContextOptions {
  /** Starts with empty storage, so that onboarding shows. */
  isFreshInstall?: boolean;
  /** For a test that changes its page or context for good, as `page.clock` does. */
  hasOwnContext?: true;
  /** The path is that of a server-rendered page, and not a route of the app. */
  isPublicPage?: boolean;
}

export type OpenApp = (
  user: SignedInUser | null,
  path?: string,
  options?: OpenAppOptions,
) => Promise<Page>;

interface Fixtures {
  /** The worker's server, without the data of earlier tests and at the test start time. */
  server: TestServer;
  /** Opens a route on a new device, signed in as `user`, or signed out for null. */
  openApp: OpenApp;
  /** Declares that the test provokes a refusal or an outage, which Chromium logs as an error. */
  allowNetworkErrors: () => void;
  consoleLog: { lines: string[]; areNetworkErrorsAllowed: boolean };
}

interface WorkerFixtures {
  workerServer: WebServer;
  /** Blank pages, each in its own context. Reusing one halves the CPU time of an app load. */
  idlePages: Page[];
}

async function loadApp(page: Page, path: string, storageItems: { name: string; value: string }[]) {
  const initScript = await page.addInitScript((items) => {
    localStorage.clear();
    for (const { name, value } of items) localStorage.setItem(name, value);
  }, storageItems);
  await page.goto(path);
  await initScript.dispose();
}

/** Returns the one blank page that is left in the context of `usedPage`. */
async function resetDevice(usedPage: Page) {
  const context = usedPage.context();
  const page = usedPage.isClosed() ? await context.newPage() : usedPage;
  for (const otherPage of context.pages()) if (otherPage !== page) await otherPage.close();
  context
    .removeAllListeners('console')
    .removeAllListeners('weberror')
    .removeAllListeners('request');
  await page.goto('about:blank');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.setViewportSize(phoneViewport);
  await page.mouse.up();
  await page.mouse.move(0, 0);
  await context.setOffline(false);
  return page;
}

function recordConsoleProblems(context: BrowserContext, lines: string[]) {
  let hasSignedOut = false;
  context.on('request', (request) => {
    const route = `${request.method()} ${new URL(request.url()).pathname}`;
    hasSignedOut ||= ['POST /auth/logout', 'DELETE /me'].includes(route);
  });
  context.on('weberror', (webError) => lines.push(`Uncaught ${webError.error().stack}`));
  context.on('console', (message) => {
    if (INTERRUPTED_SOCKET_LINE.test(message.text())) return;
    // A sign-out can overtake the requests that its device has already sent.
    if (hasSignedOut && UNAUTHORIZED_LINE.test(message.text())) return;
    if (['error', 'warning'].includes(message.type())) {
      lines.push(`${message.text()} (${message.location().url})`);
    }
  });
}

export const test = baseTest.extend<Fixtures, WorkerFixtures>({
  workerServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern
    async ({}, use) => {
      const server = await startWebServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  // eslint-disable-next-line no-empty-pattern -- as above
  idlePages: [({}, use) => use([]), { scope: 'worker' }],

  server: async ({ workerServer }, use) => {
    await workerServer.resetState();
    await use(workerServer);
  },

  baseURL: ({ server }, use) => use(server.url),

  // eslint-disable-next-line no-empty-pattern -- as above
  consoleLog: async ({}, use) => {
    const consoleLog = { lines: [] as string[], areNetworkErrorsAllowed: false };
    await use(consoleLog);
    const unexpectedLines = consoleLog.lines.filter(
      (line) => !(consoleLog.areNetworkErrorsAllowed && NETWORK_ERROR_LINE.test(line)),
    );
    expect(unexpectedLines, 'console errors and warnings (see allowNetworkErrors)').toEqual([]);
  },

  allowNetworkErrors: async ({ consoleLog }, use) => {
    await use(() => {
      consoleLog.areNetworkErrorsAllowed = true;
    });
  },

  // Depends on `server` so that every device has left the app before a server stops.
  openApp: async ({ browser, idlePages, reducedMotion, server: _server, consoleLog }, use) => {
    const releaseCallbacks: (() => Promise<unknown>)[] = [];
    await use(async (user, path = '/', openOptions = {}) => {
      const { isFreshInstall, hasOwnContext, isPublicPage, ...options } = openOptions;
      const isReusable = !hasOwnContext && Object.keys(options).length === 0;
      const idlePage = isReusable ? idlePages.pop() : undefined;
      const context = idlePage?.context() ?? (await browser.newContext(options));
      if (!idlePage) await recordToasts(context);
      const page = idlePage ?? (await context.newPage());
      releaseCallbacks.unshift(async () =>
        isReusable ? idlePages.push(await resetDevice(page)) : context.close(),
      );
      recordConsoleProblems(context, consoleLog.lines);
      await page.emulateMedia({ reducedMotion, colorScheme: 'light' });
      const storageItems = isFreshInstall ? [] : buildLocalStorage(user, TEST_START_TIME);
      await loadApp(page, isPublicPage ? path : `/app${path}`, storageItems);
      return page;
    });
    for (const releaseDevice of releaseCallbacks) await releaseDevice();
    expect(takeErrorLogs(), 'server error logs').toEqual([]);
  },
});
